import { createStore } from 'zustand/vanilla';

import type { Narration, Story, StorySummary } from '@/api/generated';
import { fetchBookStories } from '@/api/stories';
import { waitForDuration } from '@/domain/delay';
import type { PlaybackStatus } from '@/domain/playback';
import {
  getSleepVolume,
  hasExpired,
  startSleepTimer,
  type SleepTimer,
} from '@/domain/stories/sleepTimer';
import type { AudioPlayer } from '@/services/audio/audioPlayer';
import type { FileStore } from '@/services/files';

import { useSettingsStore } from '../settings';
import { loadStory, readDownloadedStories } from '../stories';

const PREFETCH_COUNT = 2;
const PREFETCH_INTERVAL_MS = 4000;
const RENDER_POLL_INTERVAL_MS = 600;
const RENDER_TIMEOUT_MS = 60_000;

/** The server withholds a story's narration, because the subscription has ended. */
export class StoryLockedError extends Error {}

export interface BedtimeState {
  story: StorySummary;
  /** The stories of the book, including `story`. */
  playlist: StorySummary[];
  isPreparing: boolean;
  /** Why `story` could not be loaded. */
  error: unknown;
  timer: SleepTimer | null;
}

export interface BedtimeDependencies {
  player: AudioPlayer;
  fileStore: FileStore;
  resolveMediaUri: (relativeUrl: string) => string;
}

/** Returns the story `offset` positions after the current one. */
export function getAdjacentStory(state: BedtimeState, offset: number): StorySummary | undefined {
  return state.playlist[state.playlist.findIndex(({ id }) => id === state.story.id) + offset];
}

function getNarration(story: Story | undefined): Narration | null {
  return story?.narrations[useSettingsStore.getState().voice] ?? null;
}

/**
 * Plays a book's narration, story after story. The sleep timer and the prefetch run on the player's
 * status events, because React effects and JS timers stop while an Android screen is locked.
 */
export class BedtimeSession {
  readonly player: AudioPlayer;
  readonly store;
  private readonly loadedStories = new Map<string, Story>();
  private readonly unsubscribe: () => void;
  /** Aborts the wait for the selected story's narration. */
  private loadController = new AbortController();
  private lastPrefetchTime = 0;
  private wasPlaying = false;
  private volume = 1;

  constructor(
    private readonly dependencies: BedtimeDependencies,
    story: StorySummary,
    positionMs: number,
  ) {
    this.player = dependencies.player;
    this.store = createStore<BedtimeState>(() => ({
      story,
      playlist: [story],
      isPreparing: true,
      error: null,
      timer: null,
    }));
    this.unsubscribe = this.player.subscribe((status) => this.handleStatus(status));
    this.playStory(story, positionMs);
    void this.loadPlaylist(story);
  }

  playStory(story: StorySummary, positionMs = 0): void {
    this.loadController.abort();
    this.loadController = new AbortController();
    this.player.pause();
    this.store.setState({ story, isPreparing: true, error: null });
    this.player.setLockScreenMetadata({
      title: story.title,
      artist: story.bookTitle,
      artworkUrl: this.dependencies.resolveMediaUri(story.thumbnailUrl),
    });
    void this.playWhenRendered(story.id, positionMs, this.loadController.signal);
  }

  skipStories(offset: number): void {
    const story = getAdjacentStory(this.store.getState(), offset);
    if (story) this.playStory(story);
  }

  /** Plays or pauses. After a failure it loads the story again. */
  togglePlayback(): void {
    const { story, isPreparing, error } = this.store.getState();
    if (isPreparing) return;
    if (error !== null) this.playStory(story);
    else if (this.player.getStatus().isPlaying) this.player.pause();
    else this.player.play();
  }

  setTimer(minuteCount: number | null): void {
    const timer = minuteCount === null ? null : startSleepTimer(minuteCount, Date.now());
    this.store.setState({ timer });
    this.applyVolume(1);
  }

  release(): void {
    this.loadController.abort();
    this.unsubscribe();
    this.player.release();
  }

  private async loadPlaylist(story: StorySummary): Promise<void> {
    const playlist = await fetchBookStories(story.bookId).catch(() =>
      readDownloadedStories(this.dependencies.fileStore, story.bookId),
    );
    if (playlist.some(({ id }) => id === story.id)) this.store.setState({ playlist });
    this.lastPrefetchTime = 0;
  }

  private async refreshStory(storyId: string): Promise<Story> {
    const { fileStore } = this.dependencies;
    const story = await loadStory(fileStore, storyId, this.loadedStories.get(storyId));
    this.loadedStories.set(storyId, story);
    return story;
  }

  private async waitForNarration(storyId: string, signal: AbortSignal): Promise<Narration> {
    const deadline = Date.now() + RENDER_TIMEOUT_MS;
    // A locked Android screen freezes this wait, which must not start playback hours later.
    while (!signal.aborted && Date.now() < deadline) {
      const story = await this.refreshStory(storyId);
      const narration = getNarration(story);
      if (narration) return narration;
      const message = `Narration of storyId=${storyId} is ${story.mediaStatus}`;
      if (story.mediaStatus === 'locked') throw new StoryLockedError(message);
      if (story.mediaStatus !== 'pending') throw new Error(message);
      await waitForDuration(RENDER_POLL_INTERVAL_MS, signal);
    }
    throw new Error(`The wait for the narration of storyId=${storyId} timed out or was aborted`);
  }

  private async playWhenRendered(storyId: string, positionMs: number, signal: AbortSignal) {
    const requestTime = Date.now();
    const reservation = this.player.reservePlayback();
    try {
      const narration =
        getNarration(this.loadedStories.get(storyId)) ??
        (await this.waitForNarration(storyId, signal));
      if (signal.aborted) return;
      this.player.load(this.dependencies.resolveMediaUri(narration.audioUrl));
      if (this.player.getStatus().positionMs !== positionMs) this.player.seekTo(positionMs);
      this.store.setState({ isPreparing: false });

      const { timer } = this.store.getState();
      const didExpireWhileWaiting =
        hasExpired(timer, Date.now()) && !hasExpired(timer, requestTime);
      if (!didExpireWhileWaiting && !reservation.aborted) this.player.play();
    } catch (error) {
      if (signal.aborted) return;
      this.loadedStories.delete(storyId);
      this.store.setState({ isPreparing: false, error });
    }
  }

  private handleStatus(status: PlaybackStatus): void {
    const now = Date.now();
    const hasStarted = status.isPlaying && !this.wasPlaying;
    this.wasPlaying = status.isPlaying;
    const { timer } = this.store.getState();

    if (timer && hasExpired(timer, now)) {
      // Pressing play after the deadline, also on the lock screen, runs the same timer again.
      if (hasStarted) this.setTimer(timer.minuteCount);
      else this.player.pause();
    } else if (status.didFinish) {
      this.skipStories(1);
    } else if (status.isPlaying) {
      this.applyVolume(getSleepVolume(timer, now));
      this.prefetchStories(now);
    }
  }

  private applyVolume(volume: number): void {
    if (volume !== this.volume) this.player.setVolume(volume);
    this.volume = volume;
  }

  private prefetchStories(now: number): void {
    if (now - this.lastPrefetchTime < PREFETCH_INTERVAL_MS) return;
    this.lastPrefetchTime = now;
    for (let offset = 1; offset <= PREFETCH_COUNT; offset += 1) {
      const story = getAdjacentStory(this.store.getState(), offset);
      if (story && !getNarration(this.loadedStories.get(story.id))) {
        // A failed prefetch is repeated on a later status event.
        this.refreshStory(story.id).catch(() => undefined);
      }
    }
  }
}
