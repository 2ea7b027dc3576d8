import type { RichText } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { mentionedIn, storeText } from '../../shared/people/stored-text';

export interface CheckedText {
  body: string;
  /** Those mentioned now who were not before. */
  newlyMentioned: string[];
}

/** Only new mentions must be of active members, so an old text can be edited after someone in it has left. */
export function checkText({ estate }: MemberContext, rich: RichText, bodyBefore = ''): CheckedText {
  const body = storeText(rich);
  const before = mentionedIn(bodyBefore);
  const newlyMentioned = mentionedIn(body).filter((userId) => !before.includes(userId));
  if (!newlyMentioned.every(estate.isActive)) throw new Refusal('mention_not_member');
  return { body, newlyMentioned };
}
