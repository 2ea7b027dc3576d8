import fc from 'fast-check';
import { z } from 'zod';
import { editPorts } from '@/lib/forms/edit-ports';
import { FormRunner } from '@/lib/forms/form-runner';
import { hasChanges, isOpen, openForm } from '@/lib/forms/form-state';

const LOST = new Error('lost');
const CONFLICT = new Error('conflict');
const flush = async () => {
  for (let turn = 0; turn < 30; turn++) await Promise.resolve();
};

/** Calls wait here until a step of the test delivers, loses or delays them. */
function network() {
  const calls = [];
  return {
    calls,
    call: (serve, signal) =>
      new Promise((resolve, reject) => {
        calls.push({ serve, resolve, reject });
        signal?.addEventListener('abort', reject);
      }),
    step(fate, pick) {
      const [call] = calls.splice(pick % (calls.length || 1), 1);
      if (!call) return;
      if (fate === 'delayed') calls.push({ ...call, resolve() {}, reject() {} });
      if (fate === 'delayed' || fate === 'dropped') return call.reject(LOST);
      try {
        const reply = call.serve();
        if (fate === 'delivered') call.resolve(reply);
      } catch (error) {
        if (fate === 'delivered') call.reject(error);
      }
      call.reject(LOST);
    },
  };
}

const stepsOf = (...acts) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(
        'type',
        'submit',
        'submit',
        'cancel',
        'check',
        'delivered',
        'delivered',
        'delivered',
        'replyLost',
        'dropped',
        'delayed',
        ...acts,
      ),
      fc.nat(3),
    ),
    { minLength: 10, maxLength: 60 },
  );
const FATES = ['delivered', 'replyLost', 'dropped', 'delayed'];
const RUNS = { seed: 7, numRuns: 400 };

test('whatever the order, a create stores only what was submitted, once, and loses nothing typed', async () => {
  let mostStored = 0;
  await fc.assert(
    fc.asyncProperty(stepsOf('restart', 'back', 'discard'), async (steps) => {
      const net = network();
      const [stored, settled, submitted] = [new Map(), new Set(), new Set()];
      let [ids, typed, draft, life] = [0, '', undefined, 0];

      function start() {
        const born = ++life;
        const call = (serve, signal) => (born === life ? net.call(serve, signal) : new Promise(() => {}));
        const started = new FormRunner(openForm({ values: { text: '' } }, draft), {
          newClientId: () => `id${++ids}`,
          prepare: () => call(() => {}),
          needsChecking: () => true,
          send: ({ clientId, values }, _base, signal) =>
            call(() => {
              if (!settled.has(clientId)) stored.set(clientId, values.text);
              if (!stored.has(clientId)) throw LOST;
              return clientId;
            }, signal),
          findOut: ({ clientId }) =>
            call(() => {
              settled.add(clientId);
              return stored.has(clientId) ? { is: 'stored', id: clientId } : { is: 'notStored' };
            }),
        });
        started.store.subscribe((state) => {
          if (born === life) draft = hasChanges(state) || state.attempt ? state : undefined;
        });
        started.dispatch({ type: 'reopened' });
        return started;
      }

      let runner = start();
      for (const [at, [act, pick]] of steps.entries()) {
        if (runner.state.phase === 'saved' || act === 'restart') runner = start();
        const wasOpen = isOpen(runner.state.phase);
        if (act === 'type') runner.dispatch({ type: 'typed', values: { text: `text ${at}` } });
        if (act === 'type' && wasOpen) typed = `text ${at}`;
        if (act === 'submit' && wasOpen && runner.state.values.text) {
          submitted.add(runner.state.values.text);
          void runner.submit();
        }
        if (act === 'back') runner.dispatch({ type: 'reopened' });
        // Only a request that has left can outrun Discard.
        const hasLeft = runner.state.attempt?.values.text === typed || [...stored.values()].includes(typed);
        if (act === 'discard' && !hasLeft) submitted.delete(typed);
        if (act === 'discard') typed = '';
        if (['cancel', 'check', 'discard'].includes(act)) void runner[act]();
        if (FATES.includes(act)) net.step(act, pick);
        await flush();

        const texts = [...stored.values()];
        expect(new Set(texts).size).toBe(texts.length);
        // What was last typed is still on screen, unless it is stored.
        if (runner.state.values.text !== typed)
          expect([runner.state.values.text, texts.includes(typed)]).toEqual(['', true]);
        if (runner.state.phase === 'saved') expect(stored.get(runner.state.savedId)).toBe(typed);
      }

      // Once the server has been asked, no request that is still on its way can store anything.
      void runner.cancel();
      while (runner.state.attempt) {
        void runner.check();
        await flush();
        net.step('delivered', net.calls.length - 1);
        await flush();
      }
      const known = [...stored.values()];
      while (net.calls.length > 0) net.step('delivered', 0);
      await flush();
      expect([...stored.values()]).toEqual(known);
      expect(known.filter((text) => !submitted.has(text))).toEqual([]);
      expect(draft && known.includes(draft.values.text)).toBeFalsy();
      mostStored = Math.max(mostStored, known.length);
    }),
    RUNS,
  );
  expect(mostStored).toBeGreaterThan(1);
});

test("whatever the order, an edit never overwrites another's change unseen, and its values never change by themselves", async () => {
  const phases = new Set();
  const schema = z.object({ title: z.string(), price: z.string() });
  // Chance seldom finds this: the save arrives unconfirmed, another edit follows, and typing goes on.
  const typedAfterLostReply = 'type submit replyLost dropped otherEdits type check delivered submit delivered'
    .split(' ')
    .map((act) => [act, 0]);
  await fc.assert(
    fc.asyncProperty(stepsOf('otherEdits', 'otherEdits', 'keptMine', 'tookTheirs'), async (steps) => {
      const net = network();
      let item = { values: { title: 'first', price: 'first' }, version: 1 };
      const [shown, overwritten] = [new Set(['first']), []];
      const save = ({ version, ...changes }, { signal }) =>
        net.call(() => {
          if (version !== item.version) throw CONFLICT;
          overwritten.push(...Object.keys(changes).map((name) => item.values[name]));
          item = { values: { ...item.values, ...changes }, version: version + 1 };
        }, signal);
      let ids = 0;
      const runner = new FormRunner(openForm(item), {
        ...editPorts('item', () => net.call(() => item), { schema, save }),
        newClientId: () => `id${++ids}`,
        needsChecking: () => true,
      });

      for (const [at, [act, pick]] of steps.entries()) {
        const before = runner.state;
        if (act === 'type')
          runner.dispatch({ type: 'typed', values: { ...before.values, title: `mine ${at}` } });
        if (act === 'keptMine' || act === 'tookTheirs') runner.dispatch({ type: act });
        if (act === 'otherEdits')
          item = {
            values: { ...item.values, [pick % 2 ? 'title' : 'price']: `theirs ${at}` },
            version: item.version + 1,
          };
        if (['submit', 'cancel', 'check'].includes(act)) void runner[act]();
        if (FATES.includes(act)) net.step(act, pick);
        await flush();

        const { phase, values, theirs } = runner.state;
        phases.add(phase);
        for (const value of [values, theirs?.values ?? {}].flatMap(Object.values)) shown.add(value);
        if (!['type', 'keptMine', 'tookTheirs'].includes(act)) expect(values).toEqual(before.values);
        if (act === 'keptMine' && before.theirs) expect(values.price).toBe(before.theirs.values.price);
        expect(overwritten.filter((value) => !shown.has(value))).toEqual([]);
      }
    }),
    { ...RUNS, examples: [[typedAfterLostReply]] },
  );
  expect([...phases]).toEqual(expect.arrayContaining(['conflict', 'unsure', 'saved']));
});
