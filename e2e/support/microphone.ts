import { execFileSync } from 'node:child_process';

/** Writes the WAV that Chromium plays, once per recording, as the microphone. */
export function writeMicrophoneFile(outputPath) {
  const text = 'Hello, I have a new pencil.';
  execFileSync('flite', ['-voice', 'slt', '-t', text, '-o', outputPath]);
}
