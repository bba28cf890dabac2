type FocusLossHandler = () => void | Promise<void>;

/** Gives the loudspeaker and the microphone to one player, recorder or utterance at a time. */
export interface AudioFocus {
  /**
   * Stops the current holder by calling its handler, and resolves once it has stopped.
   * The identity of `onLoss` identifies the holder, so acquiring twice with it does nothing.
   */
  acquire(onLoss: FocusLossHandler): Promise<void>;
  /** Forgets `onLoss` if it is the current holder. Call it before releasing a player. */
  release(onLoss: FocusLossHandler): void;
}

export function createAudioFocus(): AudioFocus {
  let holder: FocusLossHandler | null = null;
  let handover: Promise<unknown> = Promise.resolve();

  return {
    async acquire(onLoss) {
      const previousHolder = holder;
      holder = onLoss;
      if (previousHolder && previousHolder !== onLoss) {
        handover = Promise.allSettled([handover, previousHolder()]).then(() => undefined);
      }
      await handover;
    },
    release(onLoss) {
      if (holder === onLoss) holder = null;
    },
  };
}
