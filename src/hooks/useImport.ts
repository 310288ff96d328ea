import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { describeImportResult } from '../libs/imports/messages';
import { summarizeReview } from '../libs/imports/review';
import type { AppendOptions } from '../types/archive';
import type { FileHandle } from '../types/device/files';
import type { ImportReview } from '../types/imports';
import type { Progress } from '../types/primitives';
import { showSaveError, showToast } from './toastStore';
import { useAppNavigation } from './useAppNavigation';
import { useDevice } from './useDevice';
import {
  addPendingFiles,
  takePendingFiles,
  usePendingFilesStore,
} from './useIncomingFiles';
import { useServices } from './useServices';

const NO_PROGRESS: Progress = { completed: 0, total: 0 };

function showReviewError(): void {
  showToast("Couldn't check that against your archive. Try again.");
}

/** The progress and the abort signal of a task's latest run. */
function useTaskControl() {
  const [progress, setProgress] = useState(NO_PROGRESS);
  const controllerRef = useRef<AbortController>(null);

  function startRun(): AppendOptions {
    controllerRef.current = new AbortController();
    setProgress(NO_PROGRESS);
    return { signal: controllerRef.current.signal, onProgress: setProgress };
  }
  const abortRun = useCallback(() => controllerRef.current?.abort(), []);

  return { progress, startRun, abortRun };
}

/** Opens the system picker and queues the chosen files for `useImportReview`. */
export function useChooseFiles() {
  const { files } = useDevice();
  const { mutate } = useMutation({
    mutationFn: () => files.pickFiles(),
    onSuccess: handles => addPendingFiles(...handles),
    onError: () => showToast("Couldn't open those files. Try again."),
  });
  return () => mutate();
}

export function useWarehouses() {
  const { archive } = useServices();
  return useQuery({
    queryKey: ['import', 'warehouses'],
    queryFn: archive.listWarehouses,
    meta: { topics: ['archive'] },
  });
}

export function useReviewText() {
  const { imports } = useServices();
  return useMutation({
    mutationFn: (text: string) => imports.reviewText(text),
    onError: showReviewError,
  });
}

export function useRecheckReview() {
  const { imports } = useServices();
  return useMutation({
    mutationFn: (review: ImportReview) => imports.recheckReview(review),
    onError: showReviewError,
  });
}

/** The review on screen. Pending files are read into it unless `isPaused`. */
export function useImportReview(isPaused: boolean) {
  const { imports } = useServices();
  const [review, setReview] = useState<ImportReview>([]);
  const { progress, startRun, abortRun } = useTaskControl();
  const hasPendingFiles = usePendingFilesStore(({ files }) => files.length > 0);

  const {
    mutate: readFiles,
    isPending: isReading,
    reset,
  } = useMutation({
    mutationFn: (files: FileHandle[]) =>
      imports.reviewFiles(files, {
        ...startRun(),
        previousReview: summarizeReview(review).hasNewData ? review : [],
      }),
    onError: showReviewError,
  });

  useEffect(() => {
    if (hasPendingFiles && !isReading && !isPaused) {
      readFiles(takePendingFiles(), {
        onSuccess: nextReview => setReview(current => nextReview ?? current),
      });
    }
  }, [hasPendingFiles, isPaused, isReading, readFiles]);
  useEffect(() => abortRun, [abortRun]);

  /** Returns to the screen at once; the file being read finishes unobserved. */
  function cancelReading() {
    abortRun();
    reset();
  }

  return {
    review,
    setReview,
    isReading,
    progress,
    cancelReading,
  };
}

export type ImportSave = ReturnType<typeof useImportSave>;

/** A save continues, and reports its result, if the screen closes. */
export function useImportSave() {
  const navigation = useAppNavigation();
  const { imports } = useServices();
  const { progress, startRun, abortRun } = useTaskControl();
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: (review: ImportReview) =>
      imports.confirmReview(review, startRun()),
    onSuccess: result => showToast(describeImportResult(result)),
    onError: saveError => {
      // The screen itself shows the failure for as long as it is open.
      if (!navigation.isFocused()) {
        showSaveError(saveError);
      }
    },
  });

  return {
    confirmReview: mutate,
    cancelSave: abortRun,
    resetSave: reset,
    /** Stays true after a successful save, while the screen closes. */
    isSaving: isPending || isSuccess,
    isSaved: isSuccess,
    progress,
    error,
  };
}
