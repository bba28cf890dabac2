import { fireEvent, screen } from '@testing-library/react-native';

import { useReminderStore } from '@/stores/reminder';

import { passParentCheck } from '../../../../testing/account';
import { pressButton } from '../../../../testing/interactions';
import { renderRoute, saveRecording } from '../../../../testing/parentScreens';

describe('settings', () => {
  test('the reminder is scheduled at the chosen time', async () => {
    const { reminders } = await renderRoute('Settings');

    fireEvent.press(await screen.findByRole('switch', { name: 'Daily reminder' }));
    await pressButton('Half an hour later');

    expect(reminders.scheduleReminder).toHaveBeenLastCalledWith(
      expect.objectContaining({ time: '19:30' }),
    );
  });

  test('denied notifications leave the reminder off', async () => {
    const { reminders } = await renderRoute('Settings');
    reminders.requestPermission.mockResolvedValue(false);

    fireEvent.press(await screen.findByRole('switch', { name: 'Daily reminder' }));

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(reminders.scheduleReminder).not.toHaveBeenCalled();
  });

  test('a reminder whose permission was revoked in Settings says so', async () => {
    await renderRoute('Settings', {
      arrange: ({ reminders }) => {
        reminders.hasPermission.mockResolvedValue(false);
        useReminderStore.setState({ isEnabled: true });
      },
    });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('a parent clears the recordings', async () => {
    const { recordingFiles } = await renderRoute('Settings', { arrange: saveRecording });

    await pressButton('Clear');
    await passParentCheck();
    await pressButton('Clear recordings');

    await screen.findByRole('button', { name: 'Clear', disabled: true });
    expect(recordingFiles.fileNames.size).toBe(0);
  });
});
