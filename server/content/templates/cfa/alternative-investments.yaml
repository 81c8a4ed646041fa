exam: CFA
part: alternativeInvestments
templates:
- id: cfa-ai-independent-fees
  variantCount: 50
  parameters: {opening: {min: 100, max: 600, step: 20}, gross: {min: 0.1, max: 0.3, step: 0.01}, management: {values: [0.01, 0.015, 0.02]}}
  derived: {base: opening*(1+gross)*management, incentive: 0.2*opening*gross}
  example: {parameters: {opening: 100, gross: 0.2, management: 0.02}, expected: EUR 6.40 million}
  questions:
  - stem: "A hedge fund starts the year at its high-water mark of EUR {{opening}} million and earns {{percent(gross,0)}} before fees. It charges {{percent(management,1)}} of year-end assets before fees and 20% of gains, calculated independently. Total fees are closest to:"
    correct: EUR {{number(base+incentive,2)}} million
    distractors: ['EUR {{number(0.8*base+incentive,2)}} million', 'EUR {{number(opening*management+incentive,2)}} million', 'EUR {{number(incentive,2)}} million']
    explanation: "{{percent(management,1)}} × {{number(opening*(1+gross),1)}} + 20% × {{number(opening*gross,1)}} = **EUR {{number(base+incentive,2)}} million**. With independent fees, the management fee is not deducted before the incentive fee."
    difficulty: 1

- id: cfa-ai-hard-hurdle-return
  variantCount: 50
  parameters: {gross: {min: 0.12, max: 0.3, step: 0.005}, management: {values: [0.01, 0.015, 0.02]}, hurdle: {min: 0.04, max: 0.08, step: 0.01}}
  derived: {incentive: 0.2*(gross-management-hurdle), net: gross-management-incentive}
  example: {parameters: {gross: 0.2, management: 0.02, hurdle: 0.05}, expected: 15.40%}
  questions:
  - stem: "A new fund earns {{percent(gross,1)}} before fees. It charges {{percent(management,1)}} of opening assets, then 20% of the return net of that fee above a hard hurdle of {{percent(hurdle,0)}}. The investor's net return is closest to:"
    correct: '{{percent(net,2)}}'
    distractors: ['{{percent(0.8*(gross-management),2)}}', '{{percent(net-0.2*management,2)}}', '{{percent(gross-management,2)}}']
    explanation: The incentive fee is 20% × ({{percent(gross-management,1)}} − {{percent(hurdle,0)}}) = {{percent(incentive,2)}}, leaving **{{percent(net,2)}}** after both fees. Charging 20% on the whole return describes a soft hurdle.
    difficulty: 2

- id: cfa-ai-high-water-mark
  variantCount: 50
  parameters: {mark: {min: 200, max: 500, step: 10}, shortfall: {min: 15, max: 50, step: 5}, excess: {min: 20, max: 70, step: 1}, rate: {values: [0.15, 0.2]}}
  derived: {fee: rate*excess}
  example: {parameters: {mark: 300, shortfall: 30, excess: 40, rate: 0.2}, expected: EUR 8.00 million}
  questions:
  - stem: "A fund with a high-water mark of EUR {{mark}} million starts the year at EUR {{mark-shortfall}} million and ends at EUR {{mark+excess}} million after management fees, with no flows. Its {{percent(rate,0)}} incentive fee is closest to:"
    correct: EUR {{number(fee,2)}} million
    distractors: ['EUR {{number(rate*(excess+shortfall),2)}} million', 'EUR {{number(rate*shortfall,2)}} million', 'EUR {{number(rate*(mark+excess),2)}} million']
    explanation: "{{percent(rate,0)}} × ({{mark+excess}} − {{mark}}) = **EUR {{number(fee,2)}} million**. Using the whole year's gain charges investors for the recovery of past losses."
    difficulty: 1

- id: cfa-ai-fund-of-funds-return
  variantCount: 50
  parameters: {gross: {min: 0.1, max: 0.28, step: 0.005}, management: {values: [0.005, 0.01]}}
  derived: {underlying: 0.8*(gross-0.02), net: 0.9*(underlying-management)}
  example: {parameters: {gross: 0.22, management: 0.01}, expected: 13.50%}
  questions:
  - stem: "Hedge funds earn {{percent(gross,1)}} gross and charge 2 and 20. A fund of funds holding them charges {{percent(management,1)}} and 10%. At each level, management fees are on opening assets and incentive fees are net of them, with no hurdle. The final investor's return is closest to:"
    correct: '{{percent(net,2)}}'
    distractors: ['{{percent(underlying,2)}}', '{{percent(0.9*(gross-management),2)}}', '{{percent(0.7*gross-0.02-management,2)}}']
    explanation: The hedge funds return ({{percent(gross,1)}} − 2%) × 0.8 = {{percent(underlying,2)}}, and ({{percent(underlying,2)}} − {{percent(management,1)}}) × 0.9 = **{{percent(net,2)}}**. Adding the two fee schedules applies both incentive fees to the gross return.
    difficulty: 3

- id: cfa-ai-carried-interest
  variantCount: 50
  parameters: {capital: {min: 100, max: 400, step: 20}, profit: {min: 70, max: 220, step: 2}, loss: {min: 10, max: 40, step: 2}}
  derived: {carry: 0.2*(profit-loss)}
  example: {parameters: {capital: 200, profit: 120, loss: 20}, expected: EUR 20.0 million}
  questions:
  - stem: "A private equity fund puts EUR {{capital}} million in each of two deals and exits them for EUR {{capital+profit}} million and EUR {{capital-loss}} million. With 20% carried interest, a whole-of-fund waterfall and no hurdle or other fees, the carry is closest to:"
    correct: EUR {{number(carry,1)}} million
    distractors: ['EUR {{number(0.2*profit,1)}} million', 'EUR {{number(0.2*(2*capital+profit-loss),1)}} million', 'EUR {{number(0.8*(profit-loss),1)}} million']
    explanation: Carry = 20% × ({{profit}} − {{loss}}) = **EUR {{number(carry,1)}} million**. Ignoring the losing deal describes a deal-by-deal waterfall without a clawback.
    difficulty: 2

- id: cfa-ai-multiple-of-invested-capital
  variantCount: 50
  parameters: {invested: {min: 200, max: 380, step: 10}, undrawn: {min: 40, max: 120, step: 10}, realized: {min: 150, max: 350, step: 10}, remaining: {min: 200, max: 450, step: 10}}
  derived: {multiple: (realized+remaining)/invested}
  example: {parameters: {invested: 300, undrawn: 100, realized: 200, remaining: 340}, expected: 1.80x}
  questions:
  - stem: "A fund has commitments of EUR {{invested+undrawn}} million and has invested EUR {{invested}} million. It has realized EUR {{realized}} million and still holds investments worth EUR {{remaining}} million. Its multiple of invested capital is closest to:"
    correct: '{{number(multiple,2)}}x'
    distractors: ['{{number((realized+remaining)/(invested+undrawn),2)}}x', '{{number(realized/invested,2)}}x', '{{number(remaining/invested,2)}}x']
    explanation: MOIC = ({{realized}} + {{remaining}}) / {{invested}} = **{{number(multiple,2)}}x**. Commitments include capital that has not been invested.
    difficulty: 1

- id: cfa-ai-leveraged-return
  variantCount: 50
  parameters: {equity: {min: 100, max: 300, step: 20}, debt: {min: 60, max: 240, step: 20}, gross: {min: 0.08, max: 0.15, step: 0.01}, rate: {min: 0.03, max: 0.06, step: 0.005}}
  derived: {leveragedReturn: gross+debt/equity*(gross-rate)}
  example: {parameters: {equity: 200, debt: 100, gross: 0.1, rate: 0.04}, expected: 13.00%}
  questions:
  - stem: "A fund invests EUR {{equity}} million of its own capital and EUR {{debt}} million borrowed at {{percent(rate,1)}}. The assets return {{percent(gross,0)}} over the year. Before fees, the leveraged return is closest to:"
    correct: '{{percent(leveragedReturn,2)}}'
    distractors: ['{{percent(gross*(1+debt/equity),2)}}', '{{percent((gross-rate)*(1+debt/equity),2)}}', '{{percent(leveragedReturn*equity/(equity+debt),2)}}']
    explanation: "{{percent(gross,0)}} + ({{debt}}/{{equity}}) × ({{percent(gross,0)}} − {{percent(rate,1)}}) = **{{percent(leveragedReturn,2)}}**. Scaling up the asset return alone forgets the borrowing cost."
    difficulty: 2

- id: cfa-ai-direct-capitalization
  variantCount: 50
  parameters: {rent: {min: 800, max: 2400, step: 50}, vacancy: {min: 0.04, max: 0.1, step: 0.01}, expenses: {min: 200, max: 400, step: 10}, interest: {min: 80, max: 160, step: 10}, rate: {min: 0.045, max: 0.075, step: 0.005}}
  derived: {noi: rent*(1-vacancy)-expenses, price: noi/rate/1000}
  example: {parameters: {rent: 1000, vacancy: 0.05, expenses: 350, interest: 100, rate: 0.06}, expected: EUR 10.00 million}
  questions:
  - stem: "For next year, in EUR thousands, a building has potential rent of {{number(rent,0)}}, operating expenses of {{expenses}} and mortgage interest of {{interest}}. Vacancy is {{percent(vacancy,0)}}. At a capitalization rate of {{percent(rate,1)}}, its value is closest to:"
    correct: EUR {{number(price,2)}} million
    distractors: ['EUR {{number((noi-interest)/rate/1000,2)}} million', 'EUR {{number((rent-expenses)/rate/1000,2)}} million', 'EUR {{number((noi+expenses)/rate/1000,2)}} million']
    explanation: Net operating income is {{number(rent,0)}} × {{number(1-vacancy,2)}} − {{expenses}} = {{number(noi,1)}} thousand. Divided by {{percent(rate,1)}}, it gives **EUR {{number(price,2)}} million**. Interest is a financing cost and is not deducted.
    difficulty: 2

- id: cfa-ai-funds-from-operations
  variantCount: 50
  parameters: {income: {min: 60, max: 180, step: 2}, depreciation: {min: 40, max: 90, step: 2}, gain: {min: 8, max: 30, step: 2}, shares: {min: 20, max: 50, step: 2}}
  derived: {fundsFromOperations: (income+depreciation-gain)/shares}
  example: {parameters: {income: 100, depreciation: 60, gain: 10, shares: 30}, expected: USD 5.00}
  questions:
  - stem: "A REIT with {{shares}} million shares reports net income of USD {{income}} million, including property depreciation of USD {{depreciation}} million and gains on property sales of USD {{gain}} million. Funds from operations per share are closest to:"
    correct: USD {{number(fundsFromOperations,2)}}
    distractors: ['USD {{number((income+depreciation)/shares,2)}}', 'USD {{number((income+depreciation+gain)/shares,2)}}', 'USD {{number((income-gain)/shares,2)}}']
    explanation: ({{income}} + {{depreciation}} − {{gain}}) / {{shares}} = **USD {{number(fundsFromOperations,2)}}**. Gains on sales do not recur, so leaving them in overstates FFO.
    difficulty: 2

- id: cfa-ai-commodity-total-return
  variantCount: 50
  parameters: {price: {min: 0.06, max: 0.18, step: 0.002}, roll: {min: 0.01, max: 0.05, step: 0.002}, collateral: {min: 0.015, max: 0.04, step: 0.005}}
  derived: {commodityTotalReturn: price-roll+collateral}
  example: {parameters: {price: 0.1, roll: 0.03, collateral: 0.02}, expected: 9.0%}
  questions:
  - stem: "A fully collateralized long commodity futures position has a price return of {{percent(price,1)}} and earns {{percent(collateral,1)}} on collateral. The market is in contango and the roll return is {{percent(roll,1)}} in absolute value. Adding the components, the total return is closest to:"
    correct: '{{percent(commodityTotalReturn,1)}}'
    distractors: ['{{percent(price+roll+collateral,1)}}', '{{percent(price-roll,1)}}', '{{percent(price+collateral,1)}}']
    explanation: "{{percent(price,1)}} − {{percent(roll,1)}} + {{percent(collateral,1)}} = **{{percent(commodityTotalReturn,1)}}**. In contango a long position rolls into dearer contracts; a positive roll return belongs to backwardation."
    difficulty: 2
