import type {ChatRequest} from '../../services/coachClient';

/** A message that another screen sends on the rider's behalf. */
export type CoachPrompt = Omit<ChatRequest, 'id'>;

export type CoachStackParams = {
  Coach: {prompt?: CoachPrompt} | undefined;
};
