import { type Api, type Inputs, NewCorrection, Note, PunchUpload, problem } from '@timekeeping/contract';
import type { Instant, PunchType } from '@timekeeping/rules';
import * as v from 'valibot';
import { FIX_TIMEOUT_MS, type Fix, type FixRequest, type OutboxStore, type Tabs } from '@/platform/ports';
import { type ClockSnapshot, viewClock } from './clock-view';
import { type CrewMember, type CrewSnapshot, takersOf } from './crew-view';
import {
  type AnyPunch,
  ackedThrough,
  type CorrectionRequest,
  type Items,
  type OutboxItem,
  type Place,
  type PunchItem,
  queuedAfter,
} from './items';
import { attachFix, discardFailed, requeueFailed } from './ledger';
import { createQueue } from './queue';
import { createScheduler, type Timing } from './scheduler';
import { timeAfter, timeOfSwipe } from './swipe';
import { createUploader, type KeepReceipts } from './uploader';

const CLOCK_FIX: FixRequest = { withinMs: FIX_TIMEOUT_MS, mayAsk: true };
const BREAK_FIX: FixRequest = { withinMs: 3000, mayAsk: false };
/** Time for a fix that came at the last moment to be stored. */
const FIX_MARGIN_MS = 1000;

export interface OutboxPorts {
  owner: string;
  api: Api;
  storage: OutboxStore<OutboxItem>;
  tabs: Tabs;
  timing: Timing;
  newId(): string;
  takeFix(request: FixRequest): Promise<Fix | null>;
  /** A kiosk has none: its receipts are other people's. */
  keepReceipts?: KeepReceipts | undefined;
}

export interface PunchOptions {
  note?: string;
  /** The person forgot to clock out, and this `in` begins a new stint. */
  restart?: boolean;
}

/** What the punches of one swipe have in common. */
type Swiped = Pick<PunchItem, 'type' | 'at' | 'note' | 'restart' | 'fix' | 'fixWait'>;

export type Outbox = ReturnType<typeof createOutbox>;

/** What the server would refuse for its form is refused here, while the person can still put it right. */
function checked<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (!result.success) throw problem('BAD_INPUT', { message: result.issues[0].message });
  return result.output;
}

/** A reading that the server would refuse, such as a negative accuracy, must not take the punch with it. */
const isUsable = (fix: Fix, punch: AnyPunch) =>
  v.is(PunchUpload, { ...punch, ...fix, deviceTime: new Date(punch.at).toISOString() });

/** One user's queue on one server. A change resolves once it is on disk, and is uploaded afterwards. */
export function createOutbox({ owner, api, storage, tabs, timing, newId, takeFix, keepReceipts }: OutboxPorts) {
  const { now } = timing;
  const queue = createQueue(owner, storage, tabs);
  const uploader = createUploader(queue, api, now, keepReceipts);
  const scheduler = createScheduler(() => tabs.withLock(queue.topic, uploader.drain), timing);

  // The other tab may be closed before it has sent what it stored.
  function catchUp(): void {
    queue.reload().then(scheduler.wake, scheduler.wake);
  }
  const stopListening = tabs.listen(queue.topic, catchUp);
  catchUp();

  async function change(revise: (items: Items) => Items): Promise<void> {
    await queue.update(revise);
    scheduler.wake();
  }

  // This is the only way to a fix, so a punch that outlives its process goes up with none.
  async function locate(punches: readonly AnyPunch[], request: FixRequest): Promise<void> {
    const fix = await takeFix(request).catch(() => null);
    const usable = fix && punches.every((punch) => isUsable(fix, punch)) ? fix : null;
    await change((items) => attachFix(items, new Set(punches.map(({ id }) => id)), usable, now()));
  }

  /** Stores the punches of one swipe together, and gives them one fix. */
  async function swipe<Made extends AnyPunch>(type: PunchType, make: (items: Items, swiped: Swiped) => Made[]) {
    const at = now();
    const request = type === 'in' || type === 'out' ? CLOCK_FIX : BREAK_FIX;
    const fixWait = { from: at, until: at + request.withinMs + FIX_MARGIN_MS };
    let made: Made[] = [];
    // Judged inside the transaction, against what other tabs have stored.
    await change((items) => {
      made = make(items, { type, at, note: null, restart: false, fix: null, fixWait }).map((punch, index) => ({
        ...punch,
        seq: punch.seq + index,
        aheadMs: punch.at - at,
      }));
      return [...items, ...made];
    });
    // If the fix cannot be stored, the punches go without it once their wait is over.
    if (made.length > 0) locate(made, request).catch(() => {});
    return made;
  }

  return {
    items: queue.store,
    progress: scheduler.store,
    onSettled: queue.onSettled,
    syncNow: scheduler.wake,
    change,
    retry: (id?: string) => change((items) => requeueFailed(items, id)),
    discard: (id: string) => change((items) => discardFailed(items, id)),
    hearEpoch: (dataEpoch: string) => uploader.hearEpoch(dataEpoch).then(scheduler.wake),

    async fetchClock(membershipId: string, signal?: AbortSignal): Promise<ClockSnapshot> {
      const acked = ackedThrough(await queue.reload());
      return { ackedThrough: acked, clock: await api.punches.clock({ membershipId }, { signal }) };
    },

    /** Resolves with the stored punch, or with null when the swipe only repeated the last one. */
    async punch(place: Place, snapshot: ClockSnapshot | undefined, type: PunchType, options: PunchOptions = {}) {
      const { restart = false } = options;
      const note = checked(Note, options.note ?? '') || null;
      const [punch] = await swipe(type, (items, swiped): PunchItem[] => {
        const at = timeOfSwipe(viewClock(snapshot, items, place.companyId), type, restart, swiped.at);
        if (at === null) return [];
        return [{ ...queuedAfter(items, newId(), place), ...swiped, kind: 'punch', at, note, restart }];
      });
      return punch ?? null;
    },

    async fetchCrew(branch: Inputs['crew']['list'], signal?: AbortSignal): Promise<CrewSnapshot> {
      const acked = ackedThrough(await queue.reload());
      return { ackedThrough: acked, members: (await api.crew.list(branch, { signal })).members };
    },

    /** Resolves with a stored punch for each of the chosen whom it fits. */
    punchCrew: (companyId: string, type: PunchType, chosen: readonly CrewMember[]) =>
      swipe(type, (items, swiped) =>
        takersOf(chosen, items, type).map(({ membershipId, name, own, lastPunchAt }): AnyPunch => {
          const at = timeAfter(lastPunchAt, swiped.at);
          const punch = { ...queuedAfter(items, newId(), { companyId, membershipId }), ...swiped, at };
          return own ? { ...punch, kind: 'punch' } : { ...punch, kind: 'crew', name };
        }),
      ),

    /** Only the latest edit of a note is kept. */
    async setNote(place: Place, punchId: string, text: string): Promise<void> {
      const note = checked(Note, text);
      await change((items) => {
        const earlier = items.find((item) => item.kind === 'note' && item.punchId === punchId);
        const clockIn = items.find(({ id }) => id === punchId);
        const at = Math.max(now(), ((earlier ?? clockIn)?.at ?? 0) + 1);
        const edit = { ...queuedAfter(items, newId(), place), kind: 'note', at, punchId, note } as const;
        return [...items.filter((item) => item !== earlier), edit];
      });
    },

    switchJob: (place: Place, jobId: string | null, from: Instant) =>
      change((items) => {
        // The later choice wins on the server, so this has to rise even when the device's clock has stepped back.
        const at = Math.max(now(), (items.findLast(({ kind }) => kind === 'job')?.at ?? 0) + 1);
        return [...items, { ...queuedAfter(items, newId(), place), kind: 'job', at, jobId, from }];
      }),

    /** Resolves with the id that the correction has on the server too. */
    async requestCorrection(companyId: string, request: CorrectionRequest): Promise<string> {
      checked(NewCorrection, request);
      const id = newId();
      const place = { companyId, membershipId: request.membershipId };
      await change((items) => [...items, { ...queuedAfter(items, id, place), kind: 'correction', at: now(), request }]);
      return id;
    },

    close(): void {
      stopListening();
      scheduler.stop();
    },
  };
}
