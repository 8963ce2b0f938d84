import materialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';
import literataItalic from '../../assets/fonts/Literata-Italic.ttf';
import literataRegular from '../../assets/fonts/Literata-Regular.ttf';
import literataSemiBold from '../../assets/fonts/Literata-SemiBold.ttf';
import onestMedium from '../../assets/fonts/Onest-Medium.ttf';
import onestRegular from '../../assets/fonts/Onest-Regular.ttf';
import onestSemiBold from '../../assets/fonts/Onest-SemiBold.ttf';

/** Loads the fonts that the native projects embed, under the same family names. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    'Literata-Italic': literataItalic,
    'Literata-Regular': literataRegular,
    'Literata-SemiBold': literataSemiBold,
    'Onest-Medium': onestMedium,
    'Onest-Regular': onestRegular,
    'Onest-SemiBold': onestSemiBold,
    MaterialDesignIcons: materialDesignIcons,
  });
}
