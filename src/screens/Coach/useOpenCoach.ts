import {useNavigation} from '@react-navigation/native';
import type {CoachPrompt} from './types';

/** Returns a function that shows the Coach tab and sends `prompt`, if given. */
export function useOpenCoach(): (prompt?: CoachPrompt) => void {
  const navigation = useNavigation();
  return prompt =>
    navigation.navigate(
      'Tabs',
      {screen: 'CoachTab', params: {screen: 'Coach', params: {prompt}}},
      {pop: true},
    );
}
