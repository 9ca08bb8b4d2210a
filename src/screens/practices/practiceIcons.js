import { faCommentDots } from '@fortawesome/free-solid-svg-icons/faCommentDots';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';

export const PRACTICE_ICONS = {
  watchWave: faWater,
  fiveSenses: faEye,
  rehearseMoment: faRoute,
  findNeed: faCompass,
  releaseTension: faHand,
  answerThought: faCommentDots,
  rebuildBreak: faMugHot,
  declineOffer: faUserGroup,
  kindReview: faHeart,
};
