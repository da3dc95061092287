import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Footer } from '../../components/Footer';
import { Problem } from '../../components/Problem';
import { useRuntime } from '../../contexts/runtime';
import { CopiedToast } from './CopiedToast';

type Props = {
  /** The text in the preview. */
  shown: string;
  /** Brings the preview's "As of" up to this moment, and returns that text. */
  restamp: () => string;
};

export const SendBar = ({ shown, restamp }: Props): ReactElement => {
  const { clipboard, shareSheet } = useRuntime();
  const [copied, setCopied] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  // "Copied" under another vendor's text would get the wrong times pasted.
  if (copied !== null && copied !== shown) setCopied(null);

  const send = (deliver: (text: string) => Promise<void>, failure: string) => {
    setCopied(null);
    setProblem(null);
    deliver(restamp()).catch(() => setProblem(failure));
  };
  const copy = (text: string) => clipboard.copy(text).then(() => setCopied(text));

  return (
    <Footer>
      {copied !== null && <CopiedToast onDismiss={() => setCopied(null)} />}
      <Problem text={problem} />
      <ButtonRow>
        <Button kind="soft" icon="copy" onPress={() => send(copy, "Couldn't copy, try again")}>
          Copy
        </Button>
        <Button icon="share" onPress={() => send(shareSheet.share, "Couldn't share. Try again, or use Copy.")}>
          Share
        </Button>
      </ButtonRow>
    </Footer>
  );
};
