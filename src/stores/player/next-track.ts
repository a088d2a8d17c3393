import type { NextTrack } from '@deck-engine/types';
import { soundOf } from '@/domain/deck-state';
import { mixedIn, pickByKey, transitionSeconds, type Voice } from '@/domain/mixing';
import type { QueueItem } from '@/domain/models';
import { advanceTo, currentItem, promote } from '@/domain/queue';
import { type PlayerContext, showVoice, voiceOnDeck } from './context';
import { applyDeck, type DeckMemory } from './deck-memory';
import type { Transport } from './transport';

/** A way on from the current track, as the engine is told it and as the Deck will show it. */
interface Step {
  itemId: string;
  voice: Voice;
  next: NextTrack;
}

type Cause = 'end' | 'mix now';

/**
 * Keeps the engine told what follows, so that it steps or mixes with no help from JavaScript,
 * and follows it when it has. Returns Mix Now.
 */
export function followQueue(
  context: PlayerContext,
  memory: DeckMemory,
  transport: Transport,
): () => void {
  const { engine, library, settings, files, get, update, adjacent, isPlayable } = context;
  /** What the engine was last given, as text to compare; undefined once it has dropped that. */
  let sent: string | undefined;
  /** By tag. The engine can take a step just as the queue or the settings call for another. */
  const offered = new Map<string, Step>();
  let prioritised = '';
  let isStartingMix = false;

  function voiceOf(item: QueueItem): Voice | null {
    const track = context.playableTrack(item);
    return track && memory.voiceOf(track);
  }

  function plan(cause: Cause): Step | null {
    const { queue, repeat, autoMix } = get();
    const current = currentItem(queue);
    const outgoing = voiceOnDeck(get());
    if (!current || !outgoing) return null;

    const stepTo = ({ id }: QueueItem, voice: Voice, mixSeconds: number): Step => {
      const uri = files.engineUri(voice.track.fileUri);
      const next = { uri, tag: `${cause}/${id}`, sound: soundOf(voice.deck), mixSeconds };
      return { itemId: id, voice, next };
    };

    const item = cause === 'end' && repeat === 'one' && isPlayable(current) ? current : adjacent(1);
    if (item === current) return cause === 'end' ? stepTo(current, outgoing, 0) : null;
    const own = item && voiceOf(item);
    if (!own) return null;
    if (cause === 'end' && !autoMix) return stepTo(item, own, 0);
    const chosen = settings.getState().settings;
    const incoming = mixedIn(outgoing, own, chosen.matchTempo);
    return stepTo(item, incoming, transitionSeconds(current, outgoing, incoming, chosen));
  }

  /** The pick moves up at once, so that the Queue sheet and Next agree with the mix. */
  function preferCompatibleKey(): void {
    const outgoing = voiceOnDeck(get());
    if (!outgoing || !settings.getState().settings.preferKeyMatch) return;
    const pick = pickByKey(get().queue, outgoing, voiceOf);
    if (pick && pick !== adjacent(1)) update({ queue: promote(get().queue, pick.id) });
  }

  function refresh(): void {
    const { status, autoMix, repeat, track } = get();
    if (status !== 'ready') {
      sent = undefined;
      isStartingMix = false;
      offered.clear();
      return;
    }
    if (autoMix && repeat !== 'one') preferCompatibleKey();
    const step = plan('end');
    if (step) offered.set(step.next.tag, step);

    const wanted = [track, step?.voice.track].flatMap((each) => each?.id ?? []);
    if (wanted.join() !== prioritised) {
      prioritised = wanted.join();
      context.prioritiseAnalysis(wanted);
    }

    const text = JSON.stringify(step?.next ?? null);
    if (text === sent) return;
    sent = text;
    engine.setNext(step?.next ?? null).catch((error: unknown) => {
      if (step) context.reportFailure(step.voice.track, error);
    });
  }

  async function mixNow(): Promise<void> {
    if (get().status !== 'ready' || isStartingMix) return;
    preferCompatibleKey();
    const step = plan('mix now');
    if (!step) return;
    const { uri, mixSeconds, tag, sound } = step.next;
    offered.set(tag, step);
    isStartingMix = true;
    try {
      await engine.startTransition(uri, mixSeconds, { tag, sound });
    } catch (error) {
      const isStillWanted = isStartingMix;
      isStartingMix = false;
      if (context.reportFailure(step.voice.track, error) && isStillWanted) await mixNow();
    }
  }

  engine.onAdvanced((tag) => {
    const step = offered.get(tag);
    if (!step) return;
    const { itemId, voice, next } = step;
    const outgoingTrack = next.mixSeconds > 0 ? get().track : null;
    const wasMixNow = isStartingMix;
    sent = undefined;
    isStartingMix = false;

    const queue = advanceTo(get().queue, itemId, isPlayable);
    const track = library.getState().byId.get(voice.track.id);
    if (queue.currentId !== itemId || !track) {
      // The item was removed just as the engine stepped to it.
      const following = adjacent(1);
      const currentId = following?.id ?? queue.currentId;
      return transport.open({ ...queue, currentId }, { playing: following !== null });
    }
    // A control that was moved just then reached the new track.
    applyDeck(engine, voice.deck);
    update({ ...showVoice({ ...voice, track }), queue, outgoingTrack });
    if (wasMixNow && !get().playing) transport.play();
    void library.getState().countPlay(track.id);
  });

  engine.onPosition(({ mix }) => {
    if (mix === null && get().outgoingTrack) update({ outgoingTrack: null });
  });

  context.subscribe(refresh);
  library.subscribe(refresh);
  settings.subscribe(refresh);
  return () => void mixNow();
}
