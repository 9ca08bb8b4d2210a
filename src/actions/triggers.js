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
