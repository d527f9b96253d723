import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../../adapters/AdaptersContext';
import { useCreateImport, usePreviewImport } from '../../hooks/useImports';
import { useTimeZone } from '../../hooks/useTimeZone';
import { isFileRefusal, listQuestions } from './questions';

/**
 * Takes one file from the picker to the result. `step` is 'start', 'questions', 'preview',
 * 'refused' or 'result'; `upload` is `{isDryRun, progress}` while a request runs.
 */
export function useImportFlow(childId) {
  const { files } = useAdapters();
  const phoneTimeZone = useTimeZone();
  const previewImport = usePreviewImport(childId);
  const createImport = useCreateImport(childId);
  const [state, setState] = useState({ step: 'start' });
  const [upload, setUpload] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const updateState = (changes) => setState((current) => ({ ...current, error: null, ...changes }));

  async function runUpload(mutation, isDryRun, variables) {
    setUpload({ isDryRun, progress: 0 });
    const onProgress = (progress) => setUpload((current) => current && { isDryRun, progress });
    try {
      return await mutation.mutateAsync({ ...variables, onProgress });
    } finally {
      setUpload(null);
    }
  }

  /** After a failure the previous step stays, so a preview never shows answers it lacks. */
  async function requestPreview(draft) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      const summary = await runUpload(previewImport, true, { ...draft, signal });
      setState({ ...draft, step: 'preview', summary });
    } catch (error) {
      if (signal.aborted) return;
      if (error.code === 'import_needs_answers') {
        const questions = { ...draft.questions, ...listQuestions(error.details) };
        setState({ ...draft, step: 'questions', questions });
      } else if (isFileRefusal(error)) {
        setState({ step: 'refused', file: draft.file, refusal: error });
      } else {
        updateState({ error, isImportError: false });
      }
    }
  }

  async function pickFile() {
    let file;
    try {
      file = await files.pickFile();
    } catch (error) {
      return updateState({ error, isImportError: false });
    }
    // Baby Buddy exports one file a type, so a chosen time zone carries over to the next file.
    const timeZone = state.answers?.timeZone ?? phoneTimeZone;
    if (file) await requestPreview({ file, answers: { timeZone }, questions: {} });
  }

  function submitAnswers(answers) {
    const { file, questions } = state;
    return requestPreview({ file, questions, answers: { ...state.answers, ...answers } });
  }

  async function confirmImport() {
    const { file, answers } = state;
    try {
      const summary = await runUpload(createImport, false, { file, answers });
      updateState({ step: 'result', summary });
    } catch (error) {
      updateState({ error, isImportError: true });
    }
  }

  return {
    ...state,
    upload,
    pickFile,
    submitAnswers,
    confirmImport,
    setAnswer: (name, value) => updateState({ answers: { ...state.answers, [name]: value } }),
    editAnswers: () => updateState({ step: 'questions' }),
    cancelPreview: () => abortControllerRef.current.abort(),
    restart: () => setState({ step: 'start' }),
  };
}
