import { runSimulation } from './support/simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 200);

test.each(Array.from({ length: RUN_COUNT }, (_, index) => index + 1))(
  'three phones end equal and lose nothing, seed %i',
  seed => expect(runSimulation(seed)).resolves.toBeUndefined(),
);
