import { createContext, useContext } from 'react';

/** The translated text of controls that the design system draws itself. */
interface ControlLabels {
  back: string;
  close: string;
  cancel: string;
  loading: string;
}

export const ControlLabelsContext = createContext<ControlLabels>({
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  loading: 'Loading',
});

export function useControlLabels(): ControlLabels {
  return useContext(ControlLabelsContext);
}
