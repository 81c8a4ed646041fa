exam: CFA
part: corporateIssuers
templates:
- id: cfa-ci-net-present-value
  variantCount: 50
  parameters: {outlay: {min: 80, max: 130, step: 5}, cf1: {min: 30, max: 55, step: 1}, cf2: {min: 40, max: 70, step: 1}, cf3: {min: 50, max: 85, step: 1}, rate: {min: 0.06, max: 0.12, step: 0.01}}
  derived: {pv: cf1/(1+rate)+cf2/(1+rate)**2+cf3/(1+rate)**3, npv: pv-outlay}
  constraints: [npv > 15]
  example: {parameters: {outlay: 100, cf1: 44, cf2: 55, cf3: 66, rate: 0.1}, expected: EUR 35.0 million}
  questions:
  - stem: "A project costs EUR {{outlay}} million today and returns EUR {{cf1}}, {{cf2}} and {{cf3}} million after tax at the end of Years 1, 2 and 3. At {{percent(rate,0)}}, its NPV is closest to:"
    correct: EUR {{number(npv,1)}} million
    distractors: ['EUR {{number(npv/(1+rate),1)}} million', 'EUR {{number(cf1+cf2+cf3-outlay,1)}} million', 'EUR {{number(pv,1)}} million']
    explanation: NPV = {{cf1}}/{{number(1+rate,2)}} + {{cf2}}/{{number(1+rate,2)}}² + {{cf3}}/{{number(1+rate,2)}}³ − {{outlay}} = **EUR {{number(npv,1)}} million**. Treating the outlay as a Year 1 flow discounts everything one year too many.
    difficulty: 1

- id: cfa-ci-internal-rate-of-return
  variantCount: 50
  parameters: {outlay: {min: 100, max: 150, step: 5}, inflow: {min: 170, max: 260, step: 5}, years: {min: 4, max: 7, step: 1}}
  derived: {irr: (inflow/outlay)**(1/years)-1}
  example: {parameters: {outlay: 100, inflow: 200, years: 5}, expected: 14.87%}
  questions:
  - stem: "A project requires EUR {{outlay}} million today and produces a single inflow of EUR {{inflow}} million in {{years}} years. Its IRR is closest to:"
    correct: '{{percent(irr,2)}}'
    distractors: ['{{percent((inflow/outlay-1)/years,2)}}', '{{percent((inflow/outlay)**(1/(years-1))-1,2)}}', '{{percent(inflow/outlay-1,2)}}']
    explanation: NPV is zero at ({{inflow}}/{{outlay}})^(1/{{years}}) − 1 = **{{percent(irr,2)}}**. Dividing the total gain by {{years}} ignores compounding.
    difficulty: 1

- id: cfa-ci-return-on-invested-capital
  variantCount: 50
  parameters: {ebit: {min: 80, max: 200, step: 4}, debt: {min: 300, max: 500, step: 20}, equity: {min: 400, max: 800, step: 20}, interest: {min: 12, max: 24, step: 2}}
  derived: {roic: ebit*0.75/(debt+equity)}
  example: {parameters: {ebit: 160, debt: 400, equity: 600, interest: 20}, expected: 12.00%}
  questions:
  - stem: "In EUR millions, operating profit is {{ebit}}, interest expense is {{interest}}, average long-term debt is {{debt}} and average equity is {{equity}}. With a 25% tax rate, return on invested capital is closest to:"
    correct: '{{percent(roic,2)}}'
    distractors: ['{{percent(roic/0.75,2)}}', '{{percent((ebit-interest)*0.75/(debt+equity),2)}}', '{{percent((ebit-interest)*0.75/equity,2)}}']
    explanation: ROIC = {{ebit}} × 0.75 / ({{debt}} + {{equity}}) = **{{percent(roic,2)}}**. Using net income removes the lenders' return while keeping their capital in the denominator.
    difficulty: 2

- id: cfa-ci-wacc
  variantCount: 50
  parameters: {debt: {min: 200, max: 450, step: 10}, equity: {min: 500, max: 900, step: 20}, debtCost: {min: 0.04, max: 0.07, step: 0.005}, equityCost: {min: 0.09, max: 0.14, step: 0.005}}
  derived: {wacc: (debt*debtCost*0.75+equity*equityCost)/(debt+equity)}
  example: {parameters: {debt: 400, equity: 600, debtCost: 0.06, equityCost: 0.1}, expected: 7.80%}
  questions:
  - stem: "At market value, a company has debt of EUR {{debt}} million yielding {{percent(debtCost,1)}} and equity of EUR {{equity}} million costing {{percent(equityCost,1)}}. Interest is deductible at 25%. Its WACC is closest to:"
    correct: '{{percent(wacc,2)}}'
    distractors: ['{{percent((debt*debtCost+equity*equityCost)/(debt+equity),2)}}', '{{percent(0.75*(debt*debtCost+equity*equityCost)/(debt+equity),2)}}', '{{percent((debtCost*0.75+equityCost)/2,2)}}']
    explanation: WACC = ({{debt}} × {{percent(debtCost,1)}} × 0.75 + {{equity}} × {{percent(equityCost,1)}}) / {{number(debt+equity,0)}} = **{{percent(wacc,2)}}**. Using the pretax yield omits the interest tax shield.
    difficulty: 1

- id: cfa-ci-levered-cost-of-equity
  variantCount: 50
  parameters: {unlevered: {min: 0.08, max: 0.12, step: 0.005}, debtCost: {min: 0.03, max: 0.06, step: 0.005}, ratio: {min: 0.4, max: 1.5, step: 0.1}}
  derived: {leveredCostOfEquity: unlevered+(unlevered-debtCost)*0.75*ratio}
  example: {parameters: {unlevered: 0.1, debtCost: 0.06, ratio: 0.5}, expected: 11.50%}
  questions:
  - stem: "A company's unlevered cost of capital is {{percent(unlevered,1)}}, its cost of debt is {{percent(debtCost,1)}} and its debt-to-equity ratio is {{number(ratio,1)}}. Under Modigliani-Miller with a 25% corporate tax, its cost of equity is closest to:"
    correct: '{{percent(leveredCostOfEquity,2)}}'
    distractors: ['{{percent(unlevered+(unlevered-debtCost)*ratio,2)}}', '{{percent(unlevered+(unlevered-debtCost*0.75)*ratio,2)}}', '{{percent(unlevered+(unlevered-debtCost)*0.75*ratio/(1+ratio),2)}}']
    explanation: "{{percent(unlevered,1)}} + ({{percent(unlevered,1)}} − {{percent(debtCost,1)}}) × 0.75 × {{number(ratio,1)}} = **{{percent(leveredCostOfEquity,2)}}**. Dropping the factor 0.75 gives the proposition without taxes."
    difficulty: 3

- id: cfa-ci-levered-firm-value
  variantCount: 50
  parameters: {ebit: {min: 60, max: 160, step: 4}, rate: {min: 0.08, max: 0.12, step: 0.01}, debt: {min: 120, max: 360, step: 20}}
  derived: {unlevered: ebit*0.75/rate, levered: unlevered+0.25*debt}
  example: {parameters: {ebit: 100, rate: 0.1, debt: 200}, expected: EUR 800 million}
  questions:
  - stem: "An all-equity company has perpetual EBIT of EUR {{ebit}} million and a cost of capital of {{percent(rate,0)}}. It issues EUR {{debt}} million of permanent debt to buy back shares. Under Modigliani-Miller with a 25% corporate tax, firm value is closest to:"
    correct: EUR {{number(levered,0)}} million
    distractors: ['EUR {{number(unlevered,0)}} million', 'EUR {{number(unlevered-0.25*debt,0)}} million', 'EUR {{number(levered-debt,0)}} million']
    explanation: Value = {{ebit}} × 0.75/{{number(rate,2)}} + 0.25 × {{debt}} = **EUR {{number(levered,0)}} million**. Value stays at {{number(unlevered,0)}} only if interest brings no tax shield.
    difficulty: 3

- id: cfa-ci-cash-conversion-cycle
  variantCount: 50
  parameters: {inventory: {min: 45, max: 120, step: 1}, receivables: {min: 25, max: 70, step: 1}, payables: {min: 20, max: 44, step: 1}}
  derived: {cycle: inventory+receivables-payables}
  example: {parameters: {inventory: 60, receivables: 45, payables: 30}, expected: 75 days}
  questions:
  - stem: "A distributor holds inventory for {{inventory}} days, collects from customers in {{receivables}} days and pays suppliers in {{payables}} days. Its cash conversion cycle is closest to:"
    correct: '{{cycle}} days'
    distractors: ['{{inventory+receivables}} days', '{{inventory+receivables+payables}} days', '{{inventory-receivables+payables}} days']
    explanation: Cycle = {{inventory}} + {{receivables}} − {{payables}} = **{{cycle}} days**. Omitting supplier credit gives the operating cycle.
    difficulty: 1

- id: cfa-ci-trade-credit-cost
  variantCount: 50
  parameters: {discount: {min: 1, max: 3, step: 0.25}, early: {values: [10, 15]}, due: {min: 40, max: 90, step: 5}}
  derived: {periodic: discount/(100-discount), tradeCreditCost: (1+periodic)**(365/(due-early))-1}
  example: {parameters: {discount: 2, early: 10, due: 60}, expected: 15.9%}
  questions:
  - stem: "A supplier offers a {{number(discount,2)}}% discount for payment within {{early}} days; otherwise the invoice is due in {{due}} days. Using 365 days, the effective annual cost of paying on the due date is closest to:"
    correct: '{{percent(tradeCreditCost,1)}}'
    distractors: ['{{percent((1+periodic)**(365/due)-1,1)}}', '{{percent(discount/100*365/(due-early),1)}}', '{{percent(discount/100*365/due,1)}}']
    explanation: (1 + {{number(discount,2)}}/{{number(100-discount,2)}})^(365/{{due-early}}) − 1 = **{{percent(tradeCreditCost,1)}}**. Giving up the discount buys only {{due-early}} extra days, so using {{due}} understates the cost.
    difficulty: 3

- id: cfa-ci-operating-leverage
  variantCount: 50
  parameters: {sales: {min: 700, max: 990, step: 10}, variable: {min: 300, max: 450, step: 10}, fixed: {min: 100, max: 190, step: 5}, interest: {min: 15, max: 35, step: 5}}
  derived: {contribution: sales-variable, ebit: contribution-fixed}
  example: {parameters: {sales: 800, variable: 400, fixed: 150, interest: 25}, expected: '1.60'}
  questions:
  - stem: "In EUR millions, sales are {{sales}}, variable costs {{variable}}, fixed operating costs {{fixed}} and interest {{interest}}. The degree of operating leverage is closest to:"
    correct: '{{number(contribution/ebit,2)}}'
    distractors: ['{{number(contribution/(ebit-interest),2)}}', '{{number(ebit/(ebit-interest),2)}}', '{{number(sales/ebit,2)}}']
    explanation: DOL = contribution / EBIT = {{contribution}} / {{ebit}} = **{{number(contribution/ebit,2)}}**. Also deducting interest gives total leverage.
    difficulty: 2

- id: cfa-ci-financial-leverage
  variantCount: 50
  parameters: {ebit: {min: 100, max: 220, step: 5}, interest: {min: 20, max: 60, step: 2}, change: {min: 0.05, max: 0.15, step: 0.01}}
  derived: {incomeGrowth: change*ebit/(ebit-interest)}
  example: {parameters: {ebit: 200, interest: 40, change: 0.1}, expected: 12.50%}
  questions:
  - stem: "A company has EBIT of EUR {{ebit}} million, fixed interest of EUR {{interest}} million and a 25% tax rate. If EBIT rises {{percent(change,0)}}, the rise in net income is closest to:"
    correct: '{{percent(incomeGrowth,2)}}'
    distractors: ['{{percent(incomeGrowth*0.75,2)}}', '{{percent(change,2)}}', '{{percent(change*(ebit-interest)/ebit,2)}}']
    explanation: The degree of financial leverage is {{ebit}}/{{ebit-interest}}; multiplied by {{percent(change,0)}} it gives **{{percent(incomeGrowth,2)}}**. A flat tax scales both years' income equally, so multiplying by 0.75 is wrong.
    difficulty: 2

- id: cfa-ci-breakeven-quantity
  variantCount: 50
  parameters: {price: {min: 50, max: 90, step: 2}, variable: {min: 20, max: 38, step: 1}, fixed: {min: 200000, max: 800000, step: 10000}, interest: {min: 30000, max: 120000, step: 10000}}
  derived: {breakevenQuantity: (fixed+interest)/(price-variable)}
  example: {parameters: {price: 60, variable: 20, fixed: 350000, interest: 50000}, expected: '10,000 units'}
  questions:
  - stem: "A product sells for EUR {{price}} and has a variable cost of EUR {{variable}}. Fixed operating costs are EUR {{number(fixed,0)}} and interest is EUR {{number(interest,0)}}. The volume at which net income is zero is closest to:"
    correct: '{{number(breakevenQuantity,0)}} units'
    distractors: ['{{number(fixed/(price-variable),0)}} units', '{{number((fixed+interest)/price,0)}} units', '{{number((fixed-interest)/(price-variable),0)}} units']
    explanation: "{{number(fixed+interest,0)}} / ({{price}} − {{variable}}) = **{{number(breakevenQuantity,0)}} units**. Leaving out interest gives the operating breakeven point."
    difficulty: 1

- id: cfa-ci-cost-of-preferred
  variantCount: 50
  parameters: {coupon: {min: 0.04, max: 0.08, step: 0.0025}, price: {min: 36, max: 47, step: 0.5}}
  derived: {costOfPreferred: 50*coupon/price}
  example: {parameters: {coupon: 0.06, price: 40}, expected: 7.50%}
  questions:
  - stem: "A perpetual preferred share pays {{percent(coupon,2)}} a year on a par value of EUR 50 and trades at EUR {{number(price,2)}}. The issuer's tax rate is 25%. The cost of preferred equity in its WACC is closest to:"
    correct: '{{percent(costOfPreferred,2)}}'
    distractors: ['{{percent(costOfPreferred*0.75,2)}}', '{{percent(coupon,2)}}', '{{percent(coupon*0.75,2)}}']
    explanation: Cost = {{number(50*coupon,3)}} / {{number(price,2)}} = **{{percent(costOfPreferred,2)}}**. Preferred dividends are not deductible, so no tax adjustment applies.
    difficulty: 1

- id: cfa-ci-asset-beta
  variantCount: 50
  parameters: {beta: {min: 1, max: 1.8, step: 0.05}, ratio: {min: 0.3, max: 1.2, step: 0.1}}
  derived: {assetBeta: beta/(1+0.75*ratio)}
  example: {parameters: {beta: 1.6, ratio: 0.8}, expected: '1.000'}
  questions:
  - stem: "A comparable company has an equity beta of {{number(beta,2)}}, a debt-to-equity ratio of {{number(ratio,1)}} and a 25% tax rate. If its debt has a zero beta and is permanent, its asset beta is closest to:"
    correct: '{{number(assetBeta,3)}}'
    distractors: ['{{number(beta/(1+ratio),3)}}', '{{number(beta*(1+0.75*ratio),3)}}', '{{number(beta/(1+0.25*ratio),3)}}']
    explanation: Asset beta = {{number(beta,2)}} / (1 + 0.75 × {{number(ratio,1)}}) = **{{number(assetBeta,3)}}**. Omitting the tax factor removes too much leverage.
    difficulty: 2

- id: cfa-ci-profitability-index
  variantCount: 50
  parameters: {outlay: {min: 100, max: 160, step: 5}, flow: {min: 34, max: 55, step: 1}, years: {min: 4, max: 7, step: 1}, rate: {min: 0.07, max: 0.12, step: 0.01}}
  derived: {pv: flow*(1-(1+rate)**(-years))/rate, index: pv/outlay}
  constraints: [index > 1.05]
  example: {parameters: {outlay: 100, flow: 40, years: 5, rate: 0.1}, expected: '1.52'}
  questions:
  - stem: "A project costs EUR {{outlay}} million and returns EUR {{flow}} million at each year-end for {{years}} years. At {{percent(rate,0)}}, its profitability index is closest to:"
    correct: '{{number(index,2)}}'
    distractors: ['{{number(index-1,2)}}', '{{number(flow*years/outlay,2)}}', '{{number(1/index,2)}}']
    explanation: The inflows have a present value of {{number(pv,2)}}, so the index is {{number(pv,2)}} / {{outlay}} = **{{number(index,2)}}**. Dividing NPV by the outlay gives the index minus one.
    difficulty: 2

- id: cfa-ci-project-operating-cash-flow
  variantCount: 50
  parameters: {sales: {min: 500, max: 900, step: 4}, costs: {min: 200, max: 340, step: 4}, depreciation: {min: 40, max: 120, step: 4}}
  derived: {flow: (sales-costs-depreciation)*0.75+depreciation}
  example: {parameters: {sales: 600, costs: 300, depreciation: 100}, expected: EUR 250 thousand}
  questions:
  - stem: "Each year, in EUR thousands, a project adds sales of {{sales}}, cash costs of {{costs}} and tax-deductible depreciation of {{depreciation}}. At a 25% tax rate, its annual after-tax operating cash flow is closest to:"
    correct: EUR {{number(flow,0)}} thousand
    distractors: ['EUR {{number(flow-depreciation,0)}} thousand', 'EUR {{number((sales-costs)*0.75,0)}} thousand', 'EUR {{number((sales-costs)*0.75+depreciation,0)}} thousand']
    explanation: ({{sales}} − {{costs}} − {{depreciation}}) × 0.75 + {{depreciation}} = **EUR {{number(flow,0)}} thousand**. Ignoring depreciation altogether misses the tax it saves.
    difficulty: 2

- id: cfa-ci-terminal-cash-flow
  variantCount: 50
  parameters: {sale: {min: 140, max: 320, step: 4}, book: {min: 40, max: 120, step: 4}, working: {min: 35, max: 90, step: 5}}
  derived: {flow: sale-0.25*(sale-book)+working}
  example: {parameters: {sale: 200, book: 80, working: 50}, expected: EUR 220 thousand}
  questions:
  - stem: "At a project's end, equipment with a tax book value of EUR {{book}} thousand is sold for EUR {{sale}} thousand and working capital of EUR {{working}} thousand is recovered. Gains are taxed at 25%. The terminal non-operating cash flow is closest to:"
    correct: EUR {{number(flow,0)}} thousand
    distractors: ['EUR {{number(sale*0.75+working,0)}} thousand', 'EUR {{number(flow-working,0)}} thousand', 'EUR {{sale+working}} thousand']
    explanation: "{{sale}} − 0.25 × ({{sale}} − {{book}}) + {{working}} = **EUR {{number(flow,0)}} thousand**. Only the gain is taxed, not the whole sale price."
    difficulty: 2

- id: cfa-ci-real-option
  variantCount: 50
  parameters: {base: {min: 2, max: 8, step: 0.5}, probability: {min: 0.3, max: 0.6, step: 0.05}, payoff: {min: 35, max: 70, step: 1}, cost: {min: 1, max: 3, step: 0.5}}
  derived: {npv: probability*payoff-base-cost}
  example: {parameters: {base: 4, probability: 0.4, payoff: 50, cost: 2}, expected: EUR 14.00 million}
  questions:
  - stem: "A plant has an NPV of −EUR {{number(base,1)}} million. Spending EUR {{number(cost,1)}} million more today allows an expansion, which has a {{percent(probability,0)}} chance of adding EUR {{payoff}} million of NPV in today's terms and is otherwise not undertaken. The NPV with the option is closest to:"
    correct: EUR {{number(npv,2)}} million
    distractors: ['EUR {{number(npv+cost,2)}} million', 'EUR {{number(npv+base,2)}} million', 'EUR {{number(payoff-base-cost,2)}} million']
    explanation: −{{number(base,1)}} − {{number(cost,1)}} + {{number(probability,2)}} × {{payoff}} = **EUR {{number(npv,2)}} million**. The option's cost is paid whether or not the company expands, so it cannot be left out.
    difficulty: 2

- id: cfa-ci-working-capital-release
  variantCount: 50
  parameters: {sales: {min: 400, max: 990, step: 10}, costShare: {min: 0.55, max: 0.75, step: 0.05}, collection: {min: 4, max: 12, step: 1}, payment: {min: 5, max: 15, step: 1}}
  derived: {cogs: sales*costShare, cash: (sales*collection+cogs*payment)/365}
  example: {parameters: {sales: 730, costShare: 0.6, collection: 5, payment: 10}, expected: EUR 22.0 million}
  questions:
  - stem: "Annual credit sales are EUR {{sales}} million and credit purchases are {{percent(costShare,0)}} of sales. The company collects {{collection}} days sooner and pays suppliers {{payment}} days later. Using 365 days, the cash released is closest to:"
    correct: EUR {{number(cash,1)}} million
    distractors: ['EUR {{number(sales*(collection+payment)/365,1)}} million', 'EUR {{number(cogs*(collection+payment)/365,1)}} million', 'EUR {{number(sales*collection/365,1)}} million']
    explanation: ({{sales}} × {{collection}} + {{number(cogs,1)}} × {{payment}}) / 365 = **EUR {{number(cash,1)}} million**. Payables depend on purchases, so valuing every day at sales overstates the gain.
    difficulty: 2

- id: cfa-ci-dual-class-votes
  variantCount: 50
  parameters: {founder: {min: 5, max: 20, step: 1}, public: {min: 60, max: 150, step: 5}, votes: {values: [5, 8, 10]}}
  derived: {votingShare: founder*votes/(founder*votes+public)}
  constraints: [founder*votes < public*1.5]
  example: {parameters: {founder: 10, public: 100, votes: 10}, expected: 50.0%}
  questions:
  - stem: "The founder of Brelune SA owns all {{founder}} million Class B shares, with {{votes}} votes each. Outside investors own all {{public}} million Class A shares, with one vote each. The founder's share of the votes is closest to:"
    correct: '{{percent(votingShare,1)}}'
    distractors: ['{{percent(founder/(founder+public),1)}}', '{{percent(founder/(founder*votes+public),1)}}', '{{percent(founder/public,1)}}']
    explanation: "{{founder*votes}} / ({{founder*votes}} + {{public}}) = **{{percent(votingShare,1)}}**. Counting shares rather than votes gives the founder's economic stake."
    difficulty: 1

- id: cfa-ci-buyback-eps
  variantCount: 50
  parameters: {income: {min: 60, max: 120, step: 1}, shares: {min: 20, max: 30, step: 1}, bought: {min: 2, max: 5, step: 1}, price: {min: 30, max: 60, step: 5}, rate: {min: 0.04, max: 0.07, step: 0.01}}
  derived: {interest: bought*price*rate, eps: (income-interest*0.75)/(shares-bought)}
  example: {parameters: {income: 100, shares: 24, bought: 4, price: 50, rate: 0.04}, expected: EUR 4.70}
  questions:
  - stem: "A company earns EUR {{income}} million after tax on {{shares}} million shares. It borrows at {{percent(rate,0)}} to repurchase {{bought}} million shares at EUR {{price}}. With a 25% tax rate, full-year EPS after the buyback is closest to:"
    correct: EUR {{number(eps,2)}}
    distractors: ['EUR {{number(income/(shares-bought),2)}}', 'EUR {{number((income-interest)/(shares-bought),2)}}', 'EUR {{number((income-interest*0.75)/shares,2)}}']
    explanation: EPS = ({{income}} − {{number(interest,2)}} × 0.75) / {{shares-bought}} = **EUR {{number(eps,2)}}**. Reducing only the share count ignores the interest on the new debt.
    difficulty: 2
