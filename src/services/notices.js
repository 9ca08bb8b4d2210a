import { createObservable } from '../utils/emitter';

/** The app-wide banner. A notice id is a key under `notices` in localization/. */
export function createNotices() {
  const activeNoticeId = createObservable(null);
  return {
    activeNoticeId,
    showNotice: noticeId => activeNoticeId.setValue(noticeId),
    dismissNotice: () => activeNoticeId.setValue(null),
  };
}
