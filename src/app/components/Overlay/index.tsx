import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CoverScope } from './Coverable';

type Props = { title: string; children: ReactNode };

/** Draws a sheet or a dialog over every screen, and takes the keyboard and the screen reader away from them. */
export const Overlay = ({ title, children }: Props): ReactElement => {
  const cover = useContext(CoverScope)!;

  useEffect(() => {
    Keyboard.dismiss();
    return cover();
  }, [cover]);
  useAnnouncement(title);

  return <Portal>{children}</Portal>;
};
