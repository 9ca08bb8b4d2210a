import { processBatches } from '../../src/utils/batches';

afterEach(() => jest.restoreAllMocks());

test.each([
  [20, [1, 'timer', 2]],
  [1, [1, 2]],
])(
  'batches of %i ms and a pending timer run in the order %j',
  async (durationMs, expectedEvents) => {
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
    const events = [];
    setTimeout(() => events.push('timer'), 0);
    await processBatches([1, 2], batch => {
      events.push(batch);
      getTime.mockReturnValue(batch * durationMs);
    });
    expect(events).toEqual(expectedEvents);
  },
);
