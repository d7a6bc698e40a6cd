import { printAsync } from 'expo-print';
import { Share } from 'react-native';
import { outlets } from '@/services/sharing/outlets';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('mail goes to the share sheet with its subject for both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await outlets.sendMail('Dal', 'Rinse.');
  expect(share).toHaveBeenCalledWith({ title: 'Dal', message: 'Rinse.' }, { subject: 'Dal' });
});

test('closing the print dialog is no failure, but a real one is passed on', async () => {
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('No printer'));
  await expect(outlets.print('<p>Dal')).resolves.toBeUndefined();
  await expect(outlets.print('<p>Dal')).rejects.toThrow('No printer');
});
