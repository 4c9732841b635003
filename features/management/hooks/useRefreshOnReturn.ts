import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { SERVER_DATA } from './useServer';

/** A tab stays mounted behind the others, so a report left open would otherwise miss the sales made meanwhile. */
export function useRefreshOnReturn(): void {
  const queries = useQueryClient();
  useFocusEffect(useCallback(() => void queries.invalidateQueries({ queryKey: [SERVER_DATA] }, { cancelRefetch: false }), [queries]));
}
