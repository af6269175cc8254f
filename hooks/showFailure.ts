import { showToast } from '@/stores/overlays';
import { currentTranslator } from './useTranslate';

/** For an action with no form to show its failure in. */
export const showFailure = (error: unknown) => showToast({ tone: 'bad', message: currentTranslator().failure(error) });
