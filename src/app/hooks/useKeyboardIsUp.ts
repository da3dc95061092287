import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export const useKeyboardIsUp = (): boolean => {
  const [isUp, setIsUp] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isUp;
};
