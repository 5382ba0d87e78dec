import { claimProblem } from '@chalkbridge/rules/files';
import { useState } from 'react';
import { pickFile } from '../channels/filePicker';

/** `pick(source?)` resolves to a file that suits the purpose. Otherwise `problem` says why not. */
export default function useFilePicker(purpose) {
  const [problem, setProblem] = useState();

  async function pick(source) {
    try {
      const file = await pickFile(purpose, source);
      const code = file && claimProblem(purpose, file);
      if (code) throw { code, file };
      setProblem(undefined);
      return file;
    } catch (refusal) {
      setProblem(refusal);
      return undefined;
    }
  }

  return { pick, problem };
}
