import { buildFocusSession } from '../../../test/factories';
import { flushPromises } from '../../../test/flushPromises';
import { addMinutes, startPhone } from '../../../test/notify/startPhone';
import { enqueueMutation } from '../../redux/thunks';
import type { FocusSessionFields } from '../../services/generated';

async function startFocusBlock() {
  const phone = await startPhone('ios');
  const session = buildFocusSession({ deviceId: phone.report?.deviceId });
  phone.services.server.seedEntities({ focusSessions: [session] });
  await flushPromises();
  const updateSession = (fields: FocusSessionFields) =>
    phone.dispatch(
      enqueueMutation({
        type: 'focusSession.update',
        targetId: session.id,
        fields,
      }),
    );
  return { phone, updateSession, notificationId: `focus:${session.id}` };
}

it('announces the end of a block that this device started, while the app is killed', async () => {
  const { phone } = await startFocusBlock();
  phone.killApp();

  await phone.advanceTo(addMinutes(30));

  expect(phone.getAlertTimes()).toEqual([addMinutes(25)]);
});

it('does not announce a block that another device started', async () => {
  const phone = await startPhone('ios', {
    focusSessions: [buildFocusSession()],
  });

  expect(phone.scheduler.calls).toEqual([]);
});

it('moves the announcement when the block is paused and resumed', async () => {
  const { phone, updateSession } = await startFocusBlock();

  await updateSession({ state: 'paused', endsAt: null });
  await phone.advanceTo(addMinutes(30));
  await updateSession({ state: 'running', endsAt: addMinutes(55) });
  await phone.advanceTo(addMinutes(60));

  expect(phone.getAlertTimes()).toEqual([addMinutes(55)]);
});

it('keeps the notification when the session is marked finished just before the scheduler fires', async () => {
  const { phone, updateSession, notificationId } = await startFocusBlock();
  phone.services.clock.setTime(new Date(addMinutes(25)));

  await updateSession({ state: 'finished', endsAt: null });

  expect([...phone.scheduler.scheduled.keys()]).toEqual([notificationId]);
});

it('opens Focus on a tap', async () => {
  const { phone, notificationId } = await startFocusBlock();
  await phone.advanceTo(addMinutes(26));

  phone.scheduler.pressDisplayed(notificationId, 'open');
  await flushPromises();

  expect(phone.openedPaths).toEqual(['focus']);
});
