import { simulate } from './simulate';

const BATCH = 100;
const [schedules = 1000, firstSeed = 1, mostSteps] = process.argv.slice(2).map(Number);

async function main() {
  for (let done = 0, seed = firstSeed; done < schedules; done += BATCH, seed++) {
    const seen = await simulate({ numRuns: Math.min(BATCH, schedules - done), seed, mostSteps });
    console.log(`Seed ${seed}:`, JSON.stringify(seen));
  }
}

void main();
