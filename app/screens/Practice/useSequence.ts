import { useEffect, useEffectEvent, useState } from 'react';

interface SequenceState {
  status: 'ready' | 'running' | 'paused' | 'finished';
  index: number;
}

/** Resolves with true to go on to the next step, or with false to pause on this one. */
type StepRunner = (index: number, signal: AbortSignal) => Promise<boolean>;

/** Runs `stepCount` asynchronous steps in order. Resuming repeats the step that was paused. */
export function useSequence(stepCount: number, runStep: StepRunner, initialState: SequenceState) {
  const [state, setState] = useState(initialState);
  const runCurrentStep = useEffectEvent(runStep);

  useEffect(() => {
    if (state.status !== 'running') return;
    const controller = new AbortController();
    void runCurrentStep(state.index, controller.signal).then((shouldContinue) => {
      if (controller.signal.aborted) return;
      if (!shouldContinue) setState({ ...state, status: 'paused' });
      else if (state.index + 1 < stepCount) setState({ ...state, index: state.index + 1 });
      else setState({ ...state, status: 'finished' });
    });
    return () => controller.abort();
  }, [state, stepCount]);

  return {
    ...state,
    /** Starts the step at `index` from its beginning; past the last step, finishes. */
    start(index = state.index) {
      setState(index < stepCount ? { status: 'running', index } : { ...state, status: 'finished' });
    },
    pause: () => setState({ ...state, status: 'paused' }),
    finish: () => setState({ ...state, status: 'finished' }),
  };
}
