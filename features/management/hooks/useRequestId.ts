import { useState } from 'react';
import { useServices } from '@/shared/hooks/useServices';

/** One id for as long as a form is open, so that saving again after a lost reply takes effect once. */
export function useRequestId(): string {
  const { newId } = useServices();
  return useState(newId)[0];
}
