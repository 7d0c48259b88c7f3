import { checkGateway } from '../billing/checkGateway';
import type { CheckableGateway } from '../billing/checkGateway';
import { loadGateway } from '../billing/loadGateway';
import { SetupError } from '../core/settings';

export const checkGatewayModule = async (specifier: string): Promise<void> => {
  const gateway = await loadGateway(specifier);
  if (!('addTestCard' in gateway && 'listCharges' in gateway)) {
    throw new SetupError(
      'To be checked, a gateway also needs addTestCard and listCharges.',
    );
  }
  const report = await checkGateway(gateway as CheckableGateway);
  for (const { name, problem } of report) {
    console.log(problem ? `FAIL ${name}\n${problem}` : `ok   ${name}`);
  }
  if (report.some(check => check.problem)) {
    throw new SetupError('The gateway does not conform.');
  }
};
