import { getProfile } from '../queries/profile';

/** @returns The id of the new trigger. */
export function addTrigger({ store, clock, createId }, label) {
  const id = createId();
  store.commit({
    save: [
      {
        kind: 'trigger',
        id,
        label,
        createdAt: clock.createEventMoment().timestamp,
      },
    ],
  });
  return id;
}

/** Has no effect if another phone has removed the trigger. */
export function renameTrigger({ store }, id, label) {
  const trigger = store.findRecord({ kind: 'trigger', id });
  if (trigger && trigger.label !== label) {
    store.commit({ save: [{ ...trigger, label }] });
  }
}

/** Also removes its skip. Entries that name the trigger stay. */
export function removeTrigger({ store }, id) {
  const profile = getProfile(store);
  store.commit({
    save: profile.mainTriggerIds.includes(id)
      ? [
          {
            ...profile,
            mainTriggerIds: profile.mainTriggerIds.filter(
              other => other !== id,
            ),
          },
        ]
      : [],
    remove: [
      { kind: 'trigger', id },
      ...store.getRecords('skip').filter(skip => skip.triggerId === id),
    ],
  });
}
