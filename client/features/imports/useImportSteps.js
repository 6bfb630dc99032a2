import { useRef, useState } from 'react';
import { pickDocument } from '@/platform/pickers';
import { useImport, usePreview } from './queries';

// A file, the user's choices about it, the server's preview of both, and at last the result.
export function useImportSteps(url) {
  const [previewing, importing] = [usePreview(url), useImport(url)];
  const [state, setState] = useState({});
  const latest = useRef(null);

  async function show(file, options, earlier) {
    const asked = { file, options, preview: earlier };
    latest.current = asked;
    setState(asked);
    const outcome = await previewing.run(file, { ...options, dryRun: true }).then(
      (preview) => ({ preview, isCurrent: true }),
      (error) => ({ error }),
    );
    if (latest.current === asked) setState({ ...asked, ...outcome });
  }

  async function pickFile() {
    // Phones and browsers disagree about a CSV file's type, so the server judges by its content.
    const file = await pickDocument();
    if (file) await show(file, {});
  }

  async function start() {
    const outcome = await importing.run(state.file, state.options).then(
      (result) => ({ result, error: null }),
      (error) => ({ error }),
    );
    setState((before) => ({ ...before, ...outcome }));
  }

  return {
    ...state,
    previewing,
    importing,
    pickFile,
    start,
    choose: (changes) => show(state.file, { ...state.options, ...changes }, state.preview),
    reset: () => setState({}),
  };
}
