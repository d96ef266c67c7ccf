import { screen } from '@testing-library/react-native';

import { createProductRecord } from '../createProduct';
import { queryButton } from '../journalActions';
import { pressControl, renderApp } from '../renderApp';
import { pressAfterDelay, startRoutine } from '../runnerActions';

const WEDNESDAY_EVENING = new Date(2027, 0, 13, 21);

function getCheckbox(name: string) {
  return screen.getByRole('checkbox', { name });
}

describe('after an evening run with skipped steps', () => {
  beforeEach(async () => {
    const products = [
      createProductRecord({ name: 'Daily serum' }),
      createProductRecord({ name: 'Night serum', usage: 'pm' }),
      createProductRecord({ name: 'Night oil', category: 'oil', usage: 'pm' }),
    ];
    await startRoutine({ products, time: WEDNESDAY_EVENING });
    await pressAfterDelay('Skip');
    await pressAfterDelay('Skip');
    await pressAfterDelay('Finish');
    await pressAfterDelay('Log today in journal');
  });

  it('an applied product is ticked', () => {
    expect(getCheckbox('Night oil')).toBeChecked();
  });

  it('a skipped evening product is not ticked', () => {
    expect(getCheckbox('Night serum')).not.toBeChecked();
  });

  it('a skipped product of the morning routine stays ticked', () => {
    expect(getCheckbox('Daily serum')).toBeChecked();
  });
});

describe("another weekday's routine, run on Wednesday", () => {
  const products = [
    createProductRecord({ name: 'Wednesday serum', usage: 'pm', weekdays: [3] }),
    createProductRecord({ name: 'Other serum', usage: 'pm', weekdays: [2, 5] }),
  ];

  async function finishRoutine(weekdayName: RegExp) {
    await renderApp({ isPro: true, products, time: WEDNESDAY_EVENING });
    await pressControl(weekdayName, 'radio');
    await pressControl('Start routine');
    await pressAfterDelay('Finish');
  }

  it('logs to today when it is a later one', async () => {
    await finishRoutine(/^Friday/);

    await pressAfterDelay('Log today in journal');

    expect(queryButton('Today, change date')).toBeOnTheScreen();
  });

  it("ticks what was applied instead of today's schedule", async () => {
    await finishRoutine(/^Friday/);

    await pressAfterDelay('Log today in journal');

    expect(getCheckbox('Other serum')).toBeChecked();
    expect(getCheckbox('Wednesday serum')).not.toBeChecked();
  });

  it('logs to its own date, which the button names, when it is an earlier one', async () => {
    await finishRoutine(/^Tuesday/);

    await pressAfterDelay('Log Tuesday in journal');

    expect(screen.getByText('Tuesday 12 January 2027')).toBeOnTheScreen();
  });
});
