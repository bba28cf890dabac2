import { IsbnEntryScreen } from '@/screens/Browse/IsbnEntryScreen';
import { PublisherTextbooksScreen } from '@/screens/Browse/PublisherTextbooksScreen';
import { ScanScreen } from '@/screens/Browse/ScanScreen';
import { TextbookPickerScreen } from '@/screens/Browse/TextbookPickerScreen';

export const browseScreens = {
  TextbookPicker: TextbookPickerScreen,
  PublisherTextbooks: PublisherTextbooksScreen,
  Scan: ScanScreen,
  IsbnEntry: IsbnEntryScreen,
};
