import { audioPlatform } from '@deck-engine/index';
import { createAnalyzer } from '@/services/analyzer.service';
import { files } from '@/services/files.service';
import { createWaveformCache } from '@/services/waveform-cache.service';
import { createAnalysisStore } from '../analysis.store';
import { importStore } from './import';
import { libraryStore } from './library';
import { noticesStore } from './notices';

export const analysisStore = createAnalysisStore({
  library: libraryStore,
  analyzer: createAnalyzer(audioPlatform.inspector),
  cache: createWaveformCache(files),
  files,
  reportError: noticesStore.getState().fail,
});

importStore.subscribe(({ phase }, before) => {
  if (phase !== before.phase) analysisStore.getState().holdBackground(phase === 'importing');
});
