import { useEffect, useRef, useState } from 'react';
import { files } from '@/services/files/files';
import type { IncomingFile } from '@/services/files/files.types';
import { reasonOf } from '@/store/failureText';
import { t } from '@/translations';

export interface FileProblem {
  title: string;
  body?: string;
}

export type FileReading<Content> =
  { content: Content; problem?: undefined } | { content?: undefined; problem: FileProblem };

export interface ChosenFile<Content> {
  content?: Content;
  problem?: FileProblem;
  isReading?: boolean;
  choose(): void;
  clear(): void;
}

type State<Content> = Pick<ChosenFile<Content>, 'content' | 'problem' | 'isReading'>;

async function readInto<Content>(
  arriving: Promise<IncomingFile | null>,
  read: (file: IncomingFile) => Promise<FileReading<Content>>,
  show: (state: State<Content>) => void,
): Promise<void> {
  try {
    const file = await arriving;
    if (!file) return;
    show({ isReading: true });
    show(await read(file));
  } catch (error) {
    show({ problem: { title: t('sharing:fileUnreadable'), body: reasonOf(error) } });
  }
}

/** A file from the picker, or from "open with" as `uri`, as `read` understands it. `read` must be stable. */
export function useChosenFile<Content>(
  read: (file: IncomingFile) => Promise<FileReading<Content>>,
  uri?: string,
): ChosenFile<Content> {
  const [state, setState] = useState<State<Content>>({});
  const latest = useRef(0);

  useEffect(() => {
    if (!uri) return;
    const turn = ++latest.current;
    void readInto(files.receive(uri), read, next => turn === latest.current && setState(next));
  }, [read, uri]);

  return {
    ...state,
    choose() {
      const turn = ++latest.current;
      void readInto(files.pick(), read, next => turn === latest.current && setState(next));
    },
    clear: () => setState({}),
  };
}
