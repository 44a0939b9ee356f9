import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {showToast} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import {
  enqueueMeal,
  enqueueMealDeletion,
} from '../../../services/uploads/mealItems';
import {enqueueMedia} from '../../../services/uploads/mediaUploads';
import {createMeal} from './draft';
import {useMealLog} from './MealLogContext';

export const QUEUE_ERROR_TEXT =
  'Couldn’t store this on your phone. Free up some space and try again.';

/** Runs `write` for the signed-in user, and closes the stack once it has succeeded. */
function useQueueWrite(
  write: (userId: string) => Promise<void>,
  successText: string,
): UseMutationResult<void, Error, void> {
  const {session} = useAppServices();
  const {close} = useMealLog();
  return useMutation({
    async mutationFn() {
      const {userId} = session.getState();
      if (userId === null) {
        throw new Error('A meal cannot be queued while userId is null');
      }
      await write(userId);
    },
    onSuccess() {
      showToast(successText);
      close();
    },
  });
}

export function useSaveDraft(): UseMutationResult<void, Error, void> {
  const {platform, uploadQueue} = useAppServices();
  const {draft, changeDraft} = useMealLog();
  return useQueueWrite(
    async userId => {
      if (draft.photo?.file && !draft.photo.isUploaded) {
        const {id, file} = draft.photo;
        await enqueueMedia(uploadQueue, platform.files, {
          id,
          file,
          userId,
          groupId: draft.id,
          label: 'Meal photo',
        });
        changeDraft({photo: {id}});
      }
      await enqueueMeal(uploadQueue, userId, createMeal(draft));
    },
    draft.isNew ? 'Meal logged' : 'Meal updated',
  );
}

export function useDeleteDraft(): UseMutationResult<void, Error, void> {
  const {uploadQueue} = useAppServices();
  const {draft} = useMealLog();
  return useQueueWrite(
    userId => enqueueMealDeletion(uploadQueue, userId, draft.id),
    'Meal deleted',
  );
}
