import { range } from 'es-toolkit';
import { STANDARD_FORMATS } from '../../../../core/scoring';
import { SimulatedPhone } from '../../__tests__/simulatedPhone';
import { closeRound } from '../../rounds/roundActions';
import { windStageQuery } from '../windStageQuery';

test('the stage is the current one of an open outdoor round, or the first of a closed one', async () => {
  const phone = await SimulatedPhone.openPhone(null);
  const readStage = () => windStageQuery.readData(phone.store.records);
  const roundId = await phone.startRound();
  expect(await readStage()).toBeNull();

  await phone.store.updateRecord('round', await phone.getRound(roundId), {
    stages: STANDARD_FORMATS.wa1440_90.stages,
    isIndoor: false,
  });
  await Promise.all(range(72).map(() => phone.addArrow(roundId, 9)));
  expect(await readStage()).toMatchObject({
    distanceM: 50,
    faceDiameterCm: 80,
  });

  await closeRound(phone.store, await phone.getRound(roundId), new Date());
  expect(await readStage()).toMatchObject({
    distanceM: 90,
    faceDiameterCm: 122,
  });
});
