import { SAMPLE_SERVICE_FILE } from '../paths';
import { loadService } from '../service/load-service';
import type { Service } from '../service/service';
import { showProgress } from './show-progress';

export function openService(file = SAMPLE_SERVICE_FILE): Promise<Service> {
  return loadService(file, { onProgress: showProgress() });
}
