import {createAction} from '@reduxjs/toolkit';

/** Its payload is the user id. Every slice that holds data by user removes that user's entry. */
export const accountDeleted = createAction<string>('accountDeleted');
