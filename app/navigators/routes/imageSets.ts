import { CardEditorScreen } from '@/screens/NewImages/Editor/CardEditorScreen';
import { ImageSetDraftScreen } from '@/screens/NewImages/ImageSetDraftScreen';
import { NewImagesScreen } from '@/screens/NewImages/NewImagesScreen';

export const imageSetTabs = { NewImages: NewImagesScreen };

export const imageSetScreens = {
  ImageSetDraft: ImageSetDraftScreen,
  CardEditor: CardEditorScreen,
};
