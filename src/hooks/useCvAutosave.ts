import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { reportCvError } from '../components/cv/reportCvError';
import type { CvContent, LocalCv } from '../services/cv/cvContent';
import { saveCv } from '../services/cv/cvWrites';
import { createUuid } from '../utils/uuid';
import { useLeaveGuard } from './useLeaveGuard';

const AUTOSAVE_DELAY_MS = 700;

interface CvAutosaveOptions<Values extends FieldValues> {
  /** The CV as it was when the form opened. Every save is an edit of it, so the server detects another device's. */
  cv: LocalCv;
  form: UseFormReturn<Values>;
  schema: ZodType<Values>;
  applyValues(values: Values): CvContent;
}

export interface CvAutosave {
  /** Shows the form's errors, or saves and leaves. */
  submit(): Promise<void>;
  /** Saves what is valid and leaves, asking first if something is not. */
  goBack(): Promise<void>;
  /** Saves `content` in place of the form's values, and leaves. */
  leaveWith(content: CvContent): Promise<void>;
}

/** Queues the form's values whenever they are valid and typing pauses, and when the screen closes. */
export function useCvAutosave<Values extends FieldValues>({
  cv,
  form,
  schema,
  applyValues,
}: CvAutosaveOptions<Values>): CvAutosave {
  const navigation = useNavigation();
  const [editSessionId] = useState(() => cv.editSessionId ?? createUuid());
  const values = useWatch({ control: form.control });
  const valuesJson = JSON.stringify(values);
  const [initialJson] = useState(valuesJson);
  const savedJson = useRef(initialJson);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isInvalid =
    valuesJson !== initialJson && !schema.safeParse(values).success;
  const { allowLeave } = useLeaveGuard(isInvalid || hasSaveFailed);

  async function saveContent(content: CvContent): Promise<boolean> {
    savedJson.current = valuesJson;
    try {
      await saveCv({ ...cv, editSessionId }, content);
      setHasSaveFailed(false);
      return true;
    } catch (error) {
      savedJson.current = '';
      setHasSaveFailed(true);
      reportCvError(error);
      return false;
    }
  }

  async function saveValues(): Promise<boolean> {
    const parsed = schema.safeParse(values);
    return (
      valuesJson === savedJson.current ||
      (parsed.success && saveContent(applyValues(parsed.data)))
    );
  }

  function leaveIfSaved(isSaved: boolean): void {
    if (isSaved) {
      allowLeave();
      navigation.goBack();
    }
  }

  const autosave = useEffectEvent(saveValues);
  useEffect(() => {
    const timer = setTimeout(() => autosave(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [valuesJson]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => autosave()),
    [navigation],
  );

  return {
    submit: form.handleSubmit(async () => leaveIfSaved(await saveValues())),
    async goBack() {
      if (isInvalid || hasSaveFailed) {
        navigation.goBack();
      } else {
        leaveIfSaved(await saveValues());
      }
    },
    leaveWith: async content => leaveIfSaved(await saveContent(content)),
  };
}
