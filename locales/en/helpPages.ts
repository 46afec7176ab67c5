import type { helpPages as germanPages } from '../de/helpPages';

export const helpPages: typeof germanPages = {
  calendar: {
    title: 'Calendar',
    body: `Tap a day to edit it. There is a faster way: pick a shift or template at the bottom, then **press and hold the day**.

- Swipe sideways for the next month. Tap the month’s name to jump further.
- The top shows hours, the time balance at the month’s end and the payout. You can tap each figure.
- The left side shows the calendar week and its hours.
- A star marks a holiday, and a triangle or an i a working-time hint.`,
  },
  day: {
    title: 'Editing a day',
    body: `Pick the shift. If you worked longer or took another break, just change the times here. They apply to this day alone.

- You can type times briefly: **6**, **630** or **6.30**.
- A night shift belongs wholly to the day on which it begins.
- For a split duty, use a second shift or a long break.
- In the nights of a clock change, the time that really passed counts.

Hints on breaks, rest and the minimum wage never keep you from saving.`,
  },
  shifts: {
    title: 'Shifts',
    body: `A shift has a name, a code, colors and usual times. If its end is before its start, it ends on the next day. For equal times, switch on **24-hour duty**.

When you change the times, you pick the date from which assigned days follow. A shift that is still in use can be deleted only by replacing it with another.`,
  },
  rotation: {
    title: 'Rotation',
    body: `A rotation repeats and fills your calendar for months. Pick a common one or build it day by day, up to 20 weeks long.

Your rhythm starts over on the **first day**. A pattern of whole weeks can count from that week’s Monday instead. Vacation, sickness, own times, appointments and expenses are kept.

If holidays are not worked, they stay empty and are paid. You can continue the last rotation later.`,
  },
  absence: {
    title: 'Sickness and absence',
    body: `- **Sick** and **Paid leave**: the planned shift is credited and paid.
- **Unpaid**: there are no minus hours, but no pay either. Use it for sickness benefit and for days with a sick child.
- **Vacation** lowers your target, by the daily target or by the planned shift.
- **Time off in lieu** uses up plus hours.

Allowances continue, but are then taxable. A slip often calls them **Durchschnitt** or **Aufschlag**. In your contract you set whether the average of the three previous months or the planned shift counts.`,
  },
  appointments: {
    title: 'Appointments and templates',
    body: `Each day can have several appointments, with their own colors, hatched or blinking. If not all fit the calendar, it shows **+2**, for example.

Keep what comes up often as a template. Appointment templates also appear at the bottom of the calendar.`,
  },
  expenses: {
    title: 'Expenses',
    body: `On the day, enter what your employer refunds, such as a taxi or a hotel. Tax-free expenses are added to the payout after net. Taxable ones are part of gross.

A slip usually lists tax-free expenses at the bottom, under **Netto-Bezüge**.`,
  },
  holidays: {
    title: 'Holidays and state',
    body: `The holidays of the state in which you **work** apply. Your contract names the place of work. They are calculated on the device.

You switch regional holidays, such as Assumption Day, on or off yourself. A custom holiday lowers your target but does not make allowances tax-free.

**Refresh online** sends only the state and the year. Your switches stay as they are.`,
  },
  calculation: {
    title: 'Calculation',
    body: `The calculation goes from gross to payout in the order of a pay slip. **Tap a line** to see its formula, its days and its legal basis.

A month is **incomplete** while working days are still open. Fill them from your rotation or mark them as off.

The bars at the top open the year overview. Short-time work, garnishments and on-call duty with its own weighting are among the things not calculated.`,
  },
  slipCheck: {
    title: 'Comparing with a slip',
    body: `Enter **total gross** (Gesamtbrutto) and **net** from your slip. Net is often called **Netto-Verdienst** or **Gesetzliches Netto**. A minus means that you got less than calculated.

The app names a cause only if it reproduces all your figures: a missing shift or line, delayed allowances, another tax class, church tax, pension insurance or the childless surcharge. To find another extra rate it also needs the health insurance line.

You can send the PDF to your payroll office.`,
  },
  whatIf: {
    title: 'What if',
    body: `Try what an extra shift, overtime, a raise, part time, another tax class or a company pension would change. Nothing is saved.

Twelve months are compared, because allowances often arrive later and affect vacation pay and bonuses. If hours go into your time account, you see both outcomes: paid out, or taken as time off.`,
  },
  monthInputs: {
    title: 'A month’s inputs',
    body: `- The **revenue** is the base of your commission.
- The **expected annual pay** decides the tax on one-time pay. Employers estimate it differently; ask the payroll office if the tax differs.
- **Other lines** take anything that has no rule, such as back pay or the canteen.`,
  },
  rules: {
    title: 'Rules',
    body: `Rules describe what your contract pays or deducts on top.

- **Shift**: allowances by time and day, and for overtime.
- **Day**: amounts for each working day.
- **Month**: allowances, bonuses and deductions.

A new rule also covers earlier months unless you set a date. When you change or delete a rule that has already paid, the app asks.`,
  },
  presets: {
    title: 'Picking an agreement',
    body: `An agreement creates ordinary rules and settings that you can change afterwards. Existing rules for nights, Sundays, holidays and overtime are replaced.

**Your contract decides.** Company agreements and regions differ. In the chemical industry check the times in particular, and in the metal industry holidays and overtime. Add a municipal pension (ZVK) as a rule of its own.`,
  },
  shiftRules: {
    title: 'Night, Sunday and holiday allowance',
    body: `A night allowance, Sunday allowance or shift allowance pays a percent of your hourly rate, or euros an hour, for every minute that matches its time, day and shift.

When several meet, the **highest** counts. Many agreements pay the night on top of the Sunday, though. Pick **Always added** under “More options” for that.

If your Sunday runs from 06:00 to 06:00, set **The day begins at** to 6:00. Unpaid breaks normally earn no allowance.`,
  },
  taxFree: {
    title: 'Tax-free allowances',
    body: `Your contract decides what you get. § 3b EStG decides how much of it is tax-free, as a share of the base wage:

- Night from 20:00 to 06:00: **25 %**, and **40 %** from 00:00 to 04:00 if begun before midnight
- Sunday: **50 %**
- Holidays, and New Year’s Eve from 14:00: **125 %**
- Christmas from 14:00 on 24 December, and 1 May: **150 %**

The night part adds to the day part. The base wage counts up to 50 € an hour for tax, and up to 25 € for contributions.`,
  },
  allowancePayment: {
    title: 'When allowances arrive',
    body: `Many employers pay allowances one or two months later. You can tell from an **earlier month beside the line** on your slip. The last month of the employment pays all that is pending.

If the slip’s factor column shows an amount with exactly two decimals, the allowance is usually rounded by the hour. TVöD does so.`,
  },
  overtimeRules: {
    title: 'Overtime allowance',
    body: `The overtime allowance is added to the pay for the hour and is always taxable. Several rules form tiers, such as 25 % from the first hour and 50 % beyond ten.

Your contract or agreement says whether overtime counts by **day**, **week** or **month**, or only on **payout**. A week belongs to the month of its Sunday.`,
  },
  dailyRules: {
    title: 'Meals, travel and attendance',
    body: `A **meal allowance** is tax-free only for work away from your regular workplace: 14 € for more than 8 hours, 28 € for 24 hours (§ 9(4a) EStG).

A **travel allowance** for commuting arrives without deductions only if your employer pays the flat tax, up to the commuting allowance (§ 40(2) EStG).

A sick day cancels a monthly **attendance bonus**. Vacation does not.`,
  },
  monthlyRules: {
    title: 'Allowances, commission, savings, parking',
    body: `- A **monthly allowance**, such as a care allowance, is part of gross, and is usually reduced like the salary in a partial month. A transit pass subsidy can come without deductions.
- **Commission** is a share of the month’s revenue.
- With an **asset-building benefit** (VL), your employer’s share is part of gross, and the whole saving is deducted from net.
- A **parking fee** is deducted from net.`,
  },
  bonuses: {
    title: 'Holiday and Christmas bonus',
    body: `A holiday bonus, a Christmas bonus and other bonuses are one-time pay: a fixed amount, a share of monthly pay or of the average of certain months, or an amount for each vacation day. They return every year unless you set an end.

The tax depends on your annual pay, so it is higher than you are used to. Contributions are due as far as the annual ceiling is not reached. The preview shows what is left **net**.`,
  },
  pensions: {
    title: 'Company pension, VBL and ZVK',
    body: `With **salary conversion** (Entgeltumwandlung), a part of your gross goes into a pension. Up to the annual limits you save tax and contributions on it. Your employer’s subsidy counts against those limits first.

The public service has the **VBL** or a municipal **ZVK**. Your slip shows the rates at “Umlage” and “Beitrag”.`,
  },
  history: {
    title: 'Changing wage and contract',
    body: `Your wage, contract and tax data each apply **from a date**. A raise or part time therefore changes no earlier month. The date is in your employer’s letter, or on the first slip with the new values.

If you mistyped, pick **Correct this entry**. Tax and insurance data apply as they are on the month’s last day.`,
  },
  wage: {
    title: 'Hourly wage and salary',
    body: `A slip shows the hourly wage in the column **Faktor** or **Satz**. A salary is usually the first line: **Gehalt**, **Grundentgelt** or **Tabellenentgelt**, without allowances.

- If the same hours appear every month, such as 151.67, pick **Fixed monthly hours** in your contract.
- The **monthly hours** turn a salary into an hourly rate.
- You need an **hourly rate for allowances** if they are not based on your own wage. TVöD uses step 3.`,
  },
  workingTime: {
    title: 'Weekly hours and target',
    body: `Your weekly hours are in your contract, and often at the top of the slip as **Wöch. Arbeitszeit**.

Your daily target is the weekly hours divided by the chosen weekdays. Holidays have no target. Pick fewer than five days only if your contract names fixed working days.

With **No fixed hours** there is neither a target nor overtime.`,
  },
  taxData: {
    title: 'Tax class and allowances',
    body: `It is all in the header of your slip:

- **StKl**: the tax class
- **Faktor**: only for tax class 4 with the factor method
- **Ki.Frbtr.** or **ZKF**: the child allowances, halves included
- **Konfession**: if it says ev or rk, you pay church tax
- **Freibetrag mtl.**: a monthly allowance from the tax office`,
  },
  taxYear: {
    title: 'Tax year',
    body: `Normally the app calculates each month with the values of its year, as your employer does. Leave the field empty for that.

A fixed year is useful for comparing. If a year has no values, the newest apply and the calculation says so.`,
  },
  insurance: {
    title: 'Social insurance',
    body: `The four-digit code **BGRS** on your slip stands for health, pension, unemployment and care insurance. A **0** means not insured.

Your health insurer names its **extra rate** (Zusatzbeitrag). Enter the whole rate; you pay half of it. If the slip shows only **KV %**, subtract 14.6 from it.`,
  },
  careRate: {
    title: 'Care insurance and children',
    body: `Without children you pay a surcharge from the month after your 23rd birthday. Parents never pay it again. From the second to the fifth child under 25, the rate drops by 0.25 points each.

A slip often marks the surcharge with a **Z** at the PV contribution. Your employer can count only the children they know about.`,
  },
  privateInsurance: {
    title: 'Private health insurance',
    body: `Enter the monthly premium for the **basic cover** of your health and care insurance. It is on your insurer’s certificate and lowers your wage tax. You pay the premium yourself.

The **employer’s subsidy** (AG-Zuschuss) is at the bottom of the slip and is added after net. Civil servants get none.`,
  },
  employment: {
    title: 'Minijob, Midijob and employment',
    body: `The kind of employment sets the insurances. A slip shows it as **PGRS**: 101 employee, 102 trainee, 106 working student, 109 Minijob.

In a **Minijob** you pay at most a small pension contribution. In a **Midijob** up to 2,000 €, contributions are reduced. The app tells both from your usual pay. If your employer settles it differently, change **Settled as**.`,
  },
  partialMonth: {
    title: 'Start and end of employment',
    body: `**Eintritt** and **Austritt** are at the top of the slip. Before and after them there is neither pay nor a target.

In a partial month a salary is reduced by calendar day and taxed by day. Your vacation entitlement can be pro rata too.`,
  },
  timeAccount: {
    title: 'Time account',
    body: `**Worked + credited − target = overtime.** Corrections are added, and paid-out hours are subtracted. Tap a month to see its weeks and days.

The target runs only between your first and your last planned day. A gap of more than 14 days does not count, so unplanned months create no minus hours.

The **opening balance** holds at the start of its month, whatever is entered before it. If your employer’s time sheet differs, align it with a **correction**.`,
  },
  overtimeAccount: {
    title: 'Overtime account',
    body: `This shows how many hours you earned, took as time off and had paid out, and what the open ones are worth, gross and net.

A **payout** appears on the statement of its month. A **cap** is in your works agreement: what exceeds it is paid out at the month’s end, so 0 pays all overtime.`,
  },
  vacation: {
    title: 'Vacation',
    body: `Your entitlement is in your contract, and often at the top of the slip as **Url. Anspr.** Days with a planned shift or with a target count, halves included.

If you start from 1 July or leave by 30 June, you get a twelfth for each full month.

Unused days carry over and are used first. Enter the carry-over from before you used the app yourself. The app warns before their date, but deducts them only when you confirm.`,
  },
  reports: {
    title: 'Reports',
    body: `Pick hours, pay, expenses or appointments, and a range. The table scrolls sideways. The pay report always shows whole months.

You can print the report, or share it as a PDF or CSV. The CSV file has decimal hours, so that Excel can calculate with them.`,
  },
  print: {
    title: 'Printing a month',
    body: `The month fits one A4 page, with its colors and a legend. Blinking appointments are printed bold.

Without a print service, the PDF is shared. An **image** is the fastest way to send your roster to the family chat.`,
  },
  backup: {
    title: 'Backup, import and export',
    body: `Your data is on this device only, and is **not** in its cloud backup. So create a backup regularly and keep it somewhere else. It holds every profile and is not encrypted.

A restore first checks the whole file. It replaces the profiles that it holds; others stay. You can switch back to the data that was last replaced.

For other apps, your days are available as CSV and your shifts as a calendar file.`,
  },
  profiles: {
    title: 'Profiles',
    body: `Each person and each job gets a profile, with its own shifts, rules and tax data. You switch at the top of the menu.

Deleting a profile removes all its data from this device. Only a backup brings it back.`,
  },
  layout: {
    title: 'Layout',
    body: `Pick a ready layout or compose your own: color, light or dark, font, size, grid and what a day shows. It applies to every profile.

If “Reduce motion” is on for your device, blinking appointments appear bold.`,
  },
  widgets: {
    title: 'Widgets',
    body: `Android has two widgets: **Today** with the next shift, and the **Month**. You pick the profile, layout and colors of each.

They stay right for at least 60 days, even if you do not open the app. After midnight it can take half an hour. If you delete the chosen profile, they show the active one.`,
  },
  trial: {
    title: 'Trial and full version',
    body: `You can use everything for 30 days. After that the pay calculation, templates and your own layouts need the full version. The calendar, hours, accounts and backup stay free.

The purchase covers every profile on the device. On a new device, tap **Restore purchase**. If the device’s clock is before the first launch, the trial counts as ended.`,
  },
};
