import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { i18n } from '@/i18n';

export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${i18n.t('appName')}`;
    }, [title]),
  );
}
