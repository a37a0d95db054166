// Every edit appends one step with a unique text, so a lost or duplicated edit shows in the final list of steps.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import type { Recipe } from '@/api/generated';
import { createRecipe, saveRecipe } from '@/sync/actions';
import { keepMyEdit } from '@/sync/resolution';
import { getLocalData, useSyncStore } from '@/sync/store';
import { buildContent, buildRecipe, buildStep, familyCookbook } from '../support/factories';
import { getVisibleRecipe, restartApp, runSyncCycle, startSyncedDevice } from './device';
import { buildErrorReply, type FakeServer, type Fault } from './fakeServer';

const SEED = 20270109;
const RUN_COUNT = 150;
const MAX_COMMAND_COUNT = 40;

class Simulation {
  readonly expectedStepTexts: string[] = [];
  private editorBase: Recipe | undefined;

  constructor(
    readonly server: FakeServer,
    private readonly recipeIds: string[],
  ) {}

  async runCommand({ name, recipeIndex, faults }: Command) {
    const recipeId = this.recipeIds[recipeIndex % this.recipeIds.length] ?? '';
    switch (name) {
      case 'create': {
        const content = buildContent({ steps: [this.buildUniqueStep()] });
        this.recipeIds.push(await createRecipe({ cookbookId: familyCookbook.id, content }));
        return;
      }
      case 'edit':
        return this.saveEdit(getVisibleRecipe(recipeId));
      case 'openEditor':
        this.editorBase = getVisibleRecipe(recipeId);
        return;
      case 'saveEditor':
        if (this.editorBase) await this.saveEdit(this.editorBase);
        this.editorBase = undefined;
        return;
      case 'editRemotely': {
        const steps = this.server.recipes.get(recipeId)?.content.steps;
        if (steps) this.server.editAsMarco(recipeId, { steps: [...steps, this.buildUniqueStep()] });
        return;
      }
      case 'sync':
        this.server.faults = [...faults];
        return runSyncCycle();
      case 'crashDuringSync':
        return crashDuringSync();
      case 'restart':
        return restartApp();
      case 'keepMine':
        return resolveConflicts();
    }
  }

  private buildUniqueStep() {
    const text = `Step ${this.expectedStepTexts.length}`;
    this.expectedStepTexts.push(text);
    return buildStep({ text });
  }

  private saveEdit(base: Recipe) {
    return saveRecipe({ base, content: { ...base.content, steps: [...base.content.steps, this.buildUniqueStep()] } });
  }
}

async function resolveConflicts() {
  for (const entry of getLocalData().outbox) await keepMyEdit(entry.id);
}

/** Ends the process after a confirmed recipe is stored and before its outbox row is removed. */
async function crashDuringSync() {
  await jest
    .mocked(AsyncStorage.multiRemove)
    .withImplementation(() => Promise.reject(new Error('Killed')), runSyncCycle);
  await restartApp();
}

const faultArbitrary = fc.constantFrom<Fault | null>(
  null,
  'dropRequest',
  'dropResponse',
  buildErrorReply(503, 'service_unavailable'),
);
const commandArbitrary = fc.record({
  name: fc.constantFrom(
    'create',
    'edit',
    'openEditor',
    'saveEditor',
    'editRemotely',
    'sync',
    'crashDuringSync',
    'restart',
    'keepMine',
  ),
  recipeIndex: fc.nat(2),
  faults: fc.array(faultArbitrary, { maxLength: 3 }),
});
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listStepTexts(recipes: Iterable<Recipe>) {
  return [...recipes].flatMap(({ content }) => content.steps.map(({ text }) => text)).sort();
}

async function checkCommands(commands: Command[]) {
  const recipe = buildRecipe({ steps: [] }, { cookbook_id: familyCookbook.id });
  const simulation = new Simulation(await startSyncedDevice([recipe]), [recipe.id]);
  for (const command of commands) await simulation.runCommand(command);

  simulation.server.faults = [];
  await runSyncCycle();
  await resolveConflicts();
  await runSyncCycle();

  const expected = simulation.expectedStepTexts.sort();
  expect(getLocalData().outbox).toEqual([]);
  expect(listStepTexts(simulation.server.recipes.values())).toEqual(expected);
  expect(listStepTexts(useSyncStore.getState().recipes)).toEqual(expected);
  expect(simulation.server.revisions.length).toBeLessThanOrEqual(expected.length);
}

test('no edit is lost or duplicated across lost responses, conflicts and restarts', async () => {
  const commandLists = fc.array(commandArbitrary, { maxLength: MAX_COMMAND_COUNT, size: 'max' });
  await fc.assert(fc.asyncProperty(commandLists, checkCommands), { seed: SEED, numRuns: RUN_COUNT });
});
