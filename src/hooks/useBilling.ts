import { useEffect, useState } from 'react';
import { BillingError, type Product } from '@/services/billing/types';
import { restorePurchase, subscribe, watchProducts } from '@/store/entitlement/billing';
import { writeFailureText } from '@/store/failureText';
import type { AsyncThunk } from '@/store/types';
import { t } from '@/translations';
import { useNotify } from './useNotify';
import { useAppDispatch } from './useStore';

interface Problem {
  title: string;
  body: string;
}

interface Billing {
  product: Product | undefined;
  isBusy: boolean;
  problem: Problem | null;
  subscribe(): Promise<void>;
  restore(): Promise<void>;
}

function problemOf(error: unknown): Problem {
  if (!(error instanceof BillingError))
    return { title: t('premium:notCompleted'), body: writeFailureText(error) };
  return {
    title: t(`premium:failure.${error.failure}.title`),
    body: t(`premium:failure.${error.failure}.body`),
  };
}

export function useBilling(): Billing {
  const dispatch = useAppDispatch();
  const notify = useNotify();
  const [product, setProduct] = useState<Product>();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  useEffect(() => {
    const offer = ([first]: Product[]): void => {
      setProduct(first);
      setProblem(null);
    };
    return dispatch(watchProducts(offer, error => setProblem(problemOf(error))));
  }, [dispatch]);

  async function attempt(request: AsyncThunk<boolean>, successText: string): Promise<void> {
    const nothing = { title: t('premium:nothingToRestoreTitle'), body: t('premium:nothingToRestoreBody') };
    setProblem(null);
    setIsBusy(true);
    const outcome = await dispatch(request).then(isSubscribed => (isSubscribed ? null : nothing), problemOf);
    setIsBusy(false);
    setProblem(outcome);
    if (!outcome) notify(successText);
  }

  return {
    product,
    isBusy,
    problem,
    subscribe: () => attempt(subscribe(), t('premium:bought')),
    restore: () => attempt(restorePurchase(), t('premium:restored')),
  };
}
