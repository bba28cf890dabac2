import { useAccountTasks } from '@/hooks/background/account';
import { useImageSetTasks } from '@/hooks/background/imageSets';
import { useProgressTasks } from '@/hooks/background/progress';
import { useRecordingTasks } from '@/hooks/background/recordings';
import { useStoryTasks } from '@/hooks/background/stories';

/** Work that continues on every screen while a child is selected. */
export function BackgroundTasks(): null {
  useAccountTasks();
  useProgressTasks();
  useRecordingTasks();
  useStoryTasks();
  useImageSetTasks();
  return null;
}
