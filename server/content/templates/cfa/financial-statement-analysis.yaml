exam: CFA
part: financialStatementAnalysis
templates:
- id: cfa-fsa-basic-eps
  variantCount: 50
  parameters: {income: {min: 40, max: 120, step: 1}, preferred: {min: 2, max: 8, step: 1}, shares: {min: 10, max: 30, step: 1}, issued: {min: 4, max: 8, step: 2}}
  derived: {weighted: shares+issued/4, eps: (income-preferred)/weighted}
  example: {parameters: {income: 66, preferred: 3, shares: 20, issued: 4}, expected: EUR 3.00}
  questions:
  - stem: "Orvel SA reports calendar-year net income of EUR {{income}} million and preferred dividends of EUR {{preferred}} million. It had {{shares}} million common shares on 1 January and issued {{issued}} million for cash on 1 October. Basic EPS is closest to:"
    correct: EUR {{number(eps,2)}}
    distractors: ['EUR {{number(income/weighted,2)}}', 'EUR {{number((income-preferred)/(shares+issued),2)}}', 'EUR {{number((income-preferred)/shares,2)}}']
    explanation: Basic EPS = ({{income}} − {{preferred}}) / ({{shares}} + {{issued}} × 3/12) = **EUR {{number(eps,2)}}**. Using year-end shares counts the new issue for the full year.
    difficulty: 2

- id: cfa-fsa-diluted-eps-convertible-debt
  variantCount: 50
  parameters: {income: {min: 50, max: 120, step: 1}, interest: {min: 3, max: 9, step: 1}, shares: {min: 15, max: 30, step: 1}, converted: {min: 4, max: 8, step: 1}}
  derived: {eps: (income+interest*0.75)/(shares+converted)}
  constraints: [eps < 0.97*income/shares, 0.25*interest/(shares+converted) >= 0.035]
  example: {parameters: {income: 72, interest: 4, shares: 20, converted: 5}, expected: EUR 3.00}
  questions:
  - stem: "A company has net income of EUR {{income}} million and {{shares}} million shares. Bonds outstanding all year carry interest expense of EUR {{interest}} million and convert into {{converted}} million shares. The tax rate is 25%. Diluted EPS is closest to:"
    correct: EUR {{number(eps,2)}}
    distractors: ['EUR {{number((income+interest)/(shares+converted),2)}}', 'EUR {{number(income/(shares+converted),2)}}', 'EUR {{number(income/shares,2)}}']
    explanation: Diluted EPS = ({{income}} + {{interest}} × 0.75) / ({{shares}} + {{converted}}) = **EUR {{number(eps,2)}}**, which is below basic EPS. Adding back pretax interest forgets the lost tax deduction.
    difficulty: 3

- id: cfa-fsa-treasury-stock-method
  variantCount: 50
  parameters: {income: {min: 40, max: 120, step: 1}, shares: {min: 12, max: 25, step: 1}, options: {min: 2, max: 4, step: 1}, strike: {min: 15, max: 30, step: 1}, price: {min: 36, max: 60, step: 2}}
  derived: {eps: income/(shares+options*(1-strike/price))}
  constraints: [abs(strike/price-0.5) > 0.1]
  example: {parameters: {income: 63, shares: 20, options: 2, strike: 15, price: 60}, expected: EUR 2.93}
  questions:
  - stem: "A company earns EUR {{income}} million and has {{shares}} million shares. Options on {{options}} million shares, exercisable at EUR {{strike}}, were outstanding all year. The average share price was EUR {{price}}. Diluted EPS is closest to:"
    correct: EUR {{number(eps,2)}}
    distractors: ['EUR {{number(income/(shares+options),2)}}', 'EUR {{number(income/shares,2)}}', 'EUR {{number(income/(shares+options*strike/price),2)}}']
    explanation: Under the treasury stock method, EPS = {{income}} / [{{shares}} + {{options}} × (1 − {{strike}}/{{price}})] = **EUR {{number(eps,2)}}**. Adding all the option shares ignores those repurchased with the exercise proceeds.
    difficulty: 3

- id: cfa-fsa-contract-revenue
  variantCount: 50
  parameters: {price: {min: 60, max: 90, step: 1}, cost: {min: 44, max: 56, step: 2}, year1: {min: 8, max: 14, step: 1}, year2: {min: 15, max: 25, step: 1}}
  derived: {revenue: price*year2/cost}
  example: {parameters: {price: 70, cost: 50, year1: 10, year2: 20}, expected: EUR 28.0 million}
  questions:
  - stem: "A builder recognizes revenue over time, based on costs incurred, on a EUR {{price}} million contract. Estimated total costs are unchanged at EUR {{cost}} million. It incurs EUR {{year1}} million in Year 1 and EUR {{year2}} million in Year 2. Year 2 revenue is closest to:"
    correct: EUR {{number(revenue,1)}} million
    distractors: ['EUR {{number(price*(year1+year2)/cost,1)}} million', 'EUR {{number(revenue-year2,1)}} million', 'EUR {{number(year2,1)}} million']
    explanation: Year 2 revenue = {{price}} × {{year2}}/{{cost}} = **EUR {{number(revenue,1)}} million**. Using cumulative costs counts Year 1 revenue a second time.
    difficulty: 2

- id: cfa-fsa-fifo-cost-of-sales
  variantCount: 50
  parameters: {opening: {min: 200, max: 500, step: 50}, bought: {min: 600, max: 900, step: 50}, sold: {min: 520, max: 580, step: 10}, oldCost: {min: 10, max: 16, step: 1}, newCost: {min: 18, max: 24, step: 1}}
  derived: {cogs: opening*oldCost+(sold-opening)*newCost, available: opening*oldCost+bought*newCost}
  example: {parameters: {opening: 300, bought: 700, sold: 550, oldCost: 10, newCost: 20}, expected: 'EUR 8,000'}
  questions:
  - stem: "A retailer starts with {{opening}} units costing EUR {{oldCost}} each, buys {{bought}} at EUR {{newCost}} each, then sells {{sold}}. Cost of sales under FIFO is closest to:"
    correct: EUR {{number(cogs,0)}}
    distractors: ['EUR {{number(sold*newCost,0)}}', 'EUR {{number(available*sold/(opening+bought),0)}}', 'EUR {{number(available,0)}}']
    explanation: FIFO expenses the oldest units first. {{opening}} × {{oldCost}} + {{sold-opening}} × {{newCost}} = **EUR {{number(cogs,0)}}**. Costing every unit at the latest price is LIFO.
    difficulty: 1

- id: cfa-fsa-weighted-average-inventory
  variantCount: 50
  parameters: {opening: {min: 300, max: 500, step: 50}, bought: {min: 600, max: 900, step: 50}, remaining: {min: 120, max: 280, step: 10}, oldCost: {min: 10, max: 16, step: 1}, newCost: {min: 18, max: 24, step: 1}}
  derived: {inventory: remaining*(opening*oldCost+bought*newCost)/(opening+bought)}
  example: {parameters: {opening: 400, bought: 600, remaining: 200, oldCost: 10, newCost: 20}, expected: 'EUR 3,200'}
  questions:
  - stem: "A wholesaler starts with {{opening}} units at EUR {{oldCost}}, buys {{bought}} at EUR {{newCost}}, and ends with {{remaining}} units. Under periodic weighted average cost, ending inventory is closest to:"
    correct: EUR {{number(inventory,0)}}
    distractors: ['EUR {{number(remaining*newCost,0)}}', 'EUR {{number(remaining*oldCost,0)}}', 'EUR {{number(remaining*(oldCost+newCost)/2,0)}}']
    explanation: "{{remaining}} × ({{opening}} × {{oldCost}} + {{bought}} × {{newCost}}) / {{opening+bought}} = **EUR {{number(inventory,0)}}**. A simple average of the two prices ignores the quantities."
    difficulty: 1

- id: cfa-fsa-lifo-reserve
  variantCount: 50
  parameters: {cogs: {min: 500, max: 950, step: 5}, opening: {min: 20, max: 45, step: 1}, closing: {min: 50, max: 85, step: 1}}
  derived: {fifo: cogs-closing+opening}
  example: {parameters: {cogs: 800, opening: 30, closing: 50}, expected: USD 780 million}
  questions:
  - stem: "A US company reports LIFO cost of sales of USD {{cogs}} million. Its LIFO reserve rose from USD {{opening}} million to USD {{closing}} million. FIFO cost of sales is closest to:"
    correct: USD {{number(fifo,0)}} million
    distractors: ['USD {{number(cogs+closing-opening,0)}} million', 'USD {{number(cogs-closing,0)}} million', 'USD {{number(cogs+closing,0)}} million']
    explanation: FIFO cost of sales = {{cogs}} − ({{closing}} − {{opening}}) = **USD {{fifo}} million**. Adding the increase reverses the adjustment, since a rising reserve means LIFO expensed more than FIFO.
    difficulty: 2

- id: cfa-fsa-inventory-write-down
  variantCount: 50
  parameters: {units: {min: 1000, max: 9000, step: 100}, cost: {min: 50, max: 60, step: 1}, price: {min: 42, max: 48, step: 1}, selling: {min: 2, max: 6, step: 1}}
  derived: {loss: units*(cost-price+selling)}
  example: {parameters: {units: 2000, cost: 50, price: 45, selling: 3}, expected: 'EUR 16,000'}
  questions:
  - stem: "An IFRS reporter holds {{number(units,0)}} units that cost EUR {{cost}} each. Per unit, the estimated selling price is EUR {{price}}, selling costs are EUR {{selling}} and replacement cost is EUR 35. The write-down is closest to:"
    correct: EUR {{number(loss,0)}}
    distractors: ['EUR {{number(units*(cost-price),0)}}', 'EUR {{number(units*(cost-35),0)}}', 'EUR {{number(units*(price-selling),0)}}']
    explanation: Net realizable value is {{price}} − {{selling}} = {{price-selling}}. Write-down = {{number(units,0)}} × ({{cost}} − {{price-selling}}) = **EUR {{number(loss,0)}}**. Using the selling price alone omits selling costs; IFRS does not use replacement cost here.
    difficulty: 2

- id: cfa-fsa-straight-line-carrying-amount
  variantCount: 50
  parameters: {cost: {min: 200000, max: 900000, step: 10000}, residual: {min: 20000, max: 60000, step: 5000}, life: {min: 8, max: 15, step: 1}, age: {min: 2, max: 6, step: 1}}
  derived: {accumulated: (cost-residual)*age/life}
  example: {parameters: {cost: 520000, residual: 20000, life: 10, age: 3}, expected: 'EUR 370,000'}
  questions:
  - stem: "A machine costs EUR {{number(cost,0)}} and is depreciated straight-line over {{life}} years to a residual value of EUR {{number(residual,0)}}. Its carrying amount after {{age}} years is closest to:"
    correct: EUR {{number(cost-accumulated,0)}}
    distractors: ['EUR {{number(cost*(1-age/life),0)}}', 'EUR {{number(cost-residual-accumulated,0)}}', 'EUR {{number(cost*(1-2/life)**age,0)}}']
    explanation: "{{number(cost,0)}} − {{number(cost-residual,0)}} × {{age}}/{{life}} = **EUR {{number(cost-accumulated,0)}}**. Depreciating the full cost ignores the residual value."
    difficulty: 1

- id: cfa-fsa-double-declining-balance
  variantCount: 50
  parameters: {cost: {min: 200000, max: 900000, step: 10000}, residual: {min: 15000, max: 40000, step: 5000}, life: {min: 5, max: 12, step: 1}}
  derived: {expense: cost*(1-2/life)*2/life}
  example: {parameters: {cost: 500000, residual: 20000, life: 10}, expected: 'EUR 80,000'}
  questions:
  - stem: "Equipment bought at the start of Year 1 for EUR {{number(cost,0)}} has a life of {{life}} years and a residual value of EUR {{number(residual,0)}}. Double-declining balance depreciation in Year 2 is closest to:"
    correct: EUR {{number(expense,0)}}
    distractors: ['EUR {{number(cost*2/life,0)}}', 'EUR {{number(expense*(1-residual/cost),0)}}', 'EUR {{number((cost-residual)/life,0)}}']
    explanation: Year 2 expense = {{number(cost,0)}} × (1 − 2/{{life}}) × 2/{{life}} = **EUR {{number(expense,0)}}**. The rate applies to the carrying amount; deducting the residual value first is the straight-line habit.
    difficulty: 2

- id: cfa-fsa-impairment
  variantCount: 50
  parameters: {carrying: {min: 600, max: 750, step: 1}, fair: {min: 440, max: 500, step: 5}, selling: {min: 10, max: 25, step: 5}, inUse: {min: 450, max: 540, step: 5}}
  derived: {recoverable: 'max(fair-selling,inUse)', loss: carrying-recoverable}
  example: {parameters: {carrying: 650, fair: 480, selling: 10, inUse: 500}, expected: EUR 150 thousand}
  questions:
  - stem: "In EUR thousands, a plant has a carrying amount of {{carrying}}, a fair value of {{fair}}, costs of disposal of {{selling}}, a value in use of {{inUse}} and undiscounted future cash flows of 580. The IFRS impairment loss is closest to:"
    correct: EUR {{loss}} thousand
    distractors: ['EUR {{carrying-min(fair-selling,inUse)}} thousand', 'EUR {{carrying-fair}} thousand', 'EUR {{carrying-580}} thousand']
    explanation: The recoverable amount is the higher of {{fair-selling}} (fair value less costs of disposal) and {{inUse}}. Loss = {{carrying}} − {{recoverable}} = **EUR {{loss}} thousand**. Taking the lower figure overstates the loss.
    difficulty: 2

- id: cfa-fsa-disposal-proceeds
  variantCount: 50
  parameters: {cost: {min: 400, max: 900, step: 10}, accumulated: {min: 120, max: 300, step: 5}, loss: {min: 10, max: 60, step: 1}}
  derived: {book: cost-accumulated}
  example: {parameters: {cost: 500, accumulated: 200, loss: 30}, expected: EUR 270 thousand}
  questions:
  - stem: "A company sells equipment that cost EUR {{cost}} thousand, with accumulated depreciation of EUR {{accumulated}} thousand, and reports a loss of EUR {{loss}} thousand. The investing cash inflow is closest to:"
    correct: EUR {{book-loss}} thousand
    distractors: ['EUR {{book+loss}} thousand', 'EUR {{book}} thousand', 'EUR {{cost-loss}} thousand']
    explanation: Proceeds = carrying amount − loss = ({{cost}} − {{accumulated}}) − {{loss}} = **EUR {{book-loss}} thousand**. Adding the loss treats it as a gain.
    difficulty: 2

- id: cfa-fsa-goodwill
  variantCount: 50
  parameters: {price: {min: 600, max: 900, step: 5}, assets: {min: 480, max: 580, step: 10}, stepUp: {min: 30, max: 90, step: 5}, liabilities: {min: 120, max: 260, step: 10}}
  derived: {goodwill: price-assets+liabilities}
  example: {parameters: {price: 700, assets: 500, stepUp: 50, liabilities: 200}, expected: EUR 400 million}
  questions:
  - stem: "Tervane SA pays EUR {{price}} million for all of a target. The target's identifiable assets have a book value of EUR {{assets-stepUp}} million and a fair value of EUR {{assets}} million; its liabilities have a book and fair value of EUR {{liabilities}} million. Ignoring tax, goodwill is closest to:"
    correct: EUR {{goodwill}} million
    distractors: ['EUR {{goodwill+stepUp}} million', 'EUR {{price-assets}} million', 'EUR {{assets-liabilities}} million']
    explanation: Goodwill = {{price}} − ({{assets}} − {{liabilities}}) = **EUR {{goodwill}} million**. Using book values wrongly puts the fair value adjustment of {{stepUp}} into goodwill.
    difficulty: 2

- id: cfa-fsa-indirect-operating-cash-flow
  variantCount: 50
  parameters: {income: {min: 150, max: 400, step: 5}, depreciation: {min: 40, max: 90, step: 1}, receivables: {min: 10, max: 35, step: 1}, payables: {min: 5, max: 25, step: 1}, gain: {min: 4, max: 15, step: 1}}
  derived: {cfo: income+depreciation-receivables+payables-gain}
  example: {parameters: {income: 200, depreciation: 50, receivables: 20, payables: 10, gain: 5}, expected: EUR 235 million}
  questions:
  - stem: "In EUR millions, net income is {{income}}, depreciation is {{depreciation}} and a gain on the sale of land is {{gain}}. Receivables rose by {{receivables}} and payables rose by {{payables}}. Operating cash flow is closest to:"
    correct: EUR {{cfo}} million
    distractors: ['EUR {{cfo+gain}} million', 'EUR {{cfo+2*receivables}} million', 'EUR {{cfo-2*payables}} million']
    explanation: CFO = {{income}} + {{depreciation}} − {{gain}} − {{receivables}} + {{payables}} = **EUR {{cfo}} million**. Leaving the gain in counts part of an investing cash flow as operating.
    difficulty: 2

- id: cfa-fsa-cash-from-customers
  variantCount: 50
  parameters: {revenue: {min: 400, max: 900, step: 5}, receivables: {min: 20, max: 60, step: 1}, unearned: {min: 5, max: 18, step: 1}}
  derived: {cash: revenue-receivables+unearned}
  example: {parameters: {revenue: 600, receivables: 40, unearned: 10}, expected: EUR 570 million}
  questions:
  - stem: "Revenue is EUR {{revenue}} million. Receivables rose by EUR {{receivables}} million and unearned revenue rose by EUR {{unearned}} million. Cash received from customers is closest to:"
    correct: EUR {{cash}} million
    distractors: ['EUR {{cash-2*unearned}} million', 'EUR {{cash-unearned}} million', 'EUR {{revenue+receivables-unearned}} million']
    explanation: Cash received = {{revenue}} − {{receivables}} + {{unearned}} = **EUR {{cash}} million**. Unearned revenue is cash collected in advance, so subtracting its increase has the wrong sign.
    difficulty: 1

- id: cfa-fsa-cash-to-suppliers
  variantCount: 50
  parameters: {cogs: {min: 300, max: 850, step: 5}, inventory: {min: 10, max: 50, step: 1}, payables: {min: 8, max: 40, step: 1}}
  derived: {cash: cogs-inventory-payables}
  example: {parameters: {cogs: 500, inventory: 30, payables: 10}, expected: EUR 460 million}
  questions:
  - stem: "Cost of sales is EUR {{cogs}} million. Inventory fell by EUR {{inventory}} million and accounts payable rose by EUR {{payables}} million. Cash paid to suppliers is closest to:"
    correct: EUR {{cash}} million
    distractors: ['EUR {{cash+2*payables}} million', 'EUR {{cash+2*inventory}} million', 'EUR {{cogs+inventory+payables}} million']
    explanation: Purchases are {{cogs}} − {{inventory}} = {{cogs-inventory}}, and cash paid is {{cogs-inventory}} − {{payables}} = **EUR {{cash}} million**. Adding the rise in payables is wrong because those purchases are still unpaid.
    difficulty: 2

- id: cfa-fsa-fcff
  variantCount: 50
  parameters: {cfo: {min: 300, max: 700, step: 5}, interest: {min: 20, max: 80, step: 4}, capex: {min: 90, max: 220, step: 5}}
  derived: {fcff: cfo+interest*0.75-capex}
  example: {parameters: {cfo: 400, interest: 40, capex: 150}, expected: EUR 280 million}
  questions:
  - stem: "Operating cash flow is EUR {{cfo}} million, after interest paid of EUR {{interest}} million. Capital expenditure is EUR {{capex}} million and the tax rate is 25%. Free cash flow to the firm is closest to:"
    correct: EUR {{number(fcff,0)}} million
    distractors: ['EUR {{cfo+interest-capex}} million', 'EUR {{cfo-capex}} million', 'EUR {{number(fcff+capex,0)}} million']
    explanation: FCFF = {{cfo}} + {{interest}} × (1 − 0.25) − {{capex}} = **EUR {{number(fcff,0)}} million**. Adding back all the interest ignores its tax saving.
    difficulty: 2

- id: cfa-fsa-fcfe
  variantCount: 50
  parameters: {cfo: {min: 320, max: 700, step: 5}, capex: {min: 90, max: 220, step: 5}, borrowed: {min: 50, max: 95, step: 1}, repaid: {min: 10, max: 40, step: 1}}
  derived: {fcfe: cfo-capex+borrowed-repaid}
  example: {parameters: {cfo: 400, capex: 150, borrowed: 60, repaid: 20}, expected: EUR 290 million}
  questions:
  - stem: "In EUR millions, operating cash flow after interest is {{cfo}}, capital expenditure is {{capex}}, new borrowing is {{borrowed}} and debt repayments are {{repaid}}. Free cash flow to equity is closest to:"
    correct: EUR {{fcfe}} million
    distractors: ['EUR {{cfo-capex}} million', 'EUR {{fcfe+repaid}} million', 'EUR {{cfo-capex-borrowed+repaid}} million']
    explanation: FCFE = {{cfo}} − {{capex}} + ({{borrowed}} − {{repaid}}) = **EUR {{fcfe}} million**. Stopping after capital expenditure omits net borrowing, which is available to shareholders.
    difficulty: 2

- id: cfa-fsa-dividends-from-retained-earnings
  variantCount: 50
  parameters: {opening: {min: 400, max: 800, step: 10}, increase: {min: 20, max: 80, step: 1}, income: {min: 110, max: 220, step: 1}, payable: {min: 4, max: 15, step: 1}}
  derived: {declared: income-increase}
  example: {parameters: {opening: 500, increase: 50, income: 150, payable: 10}, expected: EUR 90 million}
  questions:
  - stem: "In EUR millions, retained earnings rose from {{opening}} to {{opening+increase}}, net income was {{income}} and dividends payable rose by {{payable}}. Cash dividends paid are closest to:"
    correct: EUR {{declared-payable}} million
    distractors: ['EUR {{declared}} million', 'EUR {{declared+payable}} million', 'EUR {{income+increase-payable}} million']
    explanation: Dividends declared = {{opening}} + {{income}} − {{opening+increase}} = {{declared}}. Cash paid = {{declared}} − {{payable}} = **EUR {{declared-payable}} million**. The declared amount includes dividends not yet paid.
    difficulty: 2

- id: cfa-fsa-quick-ratio
  variantCount: 50
  parameters: {cash: {min: 20, max: 120, step: 5}, securities: {min: 15, max: 60, step: 5}, receivables: {min: 60, max: 200, step: 5}, inventory: {min: 70, max: 200, step: 5}, liabilities: {min: 140, max: 320, step: 10}}
  derived: {ratio: (cash+securities+receivables)/liabilities}
  example: {parameters: {cash: 50, securities: 30, receivables: 120, inventory: 100, liabilities: 160}, expected: '1.25'}
  questions:
  - stem: "In EUR millions, a company has cash of {{cash}}, marketable securities of {{securities}}, receivables of {{receivables}}, inventory of {{inventory}} and current liabilities of {{liabilities}}. Its quick ratio is closest to:"
    correct: '{{number(ratio,2)}}'
    distractors: ['{{number(ratio+inventory/liabilities,2)}}', '{{number((cash+securities)/liabilities,2)}}', '{{number((cash+receivables)/liabilities,2)}}']
    explanation: Quick ratio = ({{cash}} + {{securities}} + {{receivables}}) / {{liabilities}} = **{{number(ratio,2)}}**. Including inventory gives the current ratio.
    difficulty: 1

- id: cfa-fsa-days-of-inventory
  variantCount: 50
  parameters: {cogs: {min: 500, max: 900, step: 10}, margin: {min: 200, max: 400, step: 20}, opening: {min: 60, max: 100, step: 2}, closing: {min: 110, max: 160, step: 2}}
  derived: {average: (opening+closing)/2, days: 365*average/cogs}
  example: {parameters: {cogs: 730, margin: 300, opening: 80, closing: 120}, expected: 50.0 days}
  questions:
  - stem: "In EUR millions, revenue is {{number(cogs+margin,0)}}, cost of sales is {{cogs}}, and inventory rose from {{opening}} to {{closing}}. Using average inventory and 365 days, days of inventory on hand is closest to:"
    correct: '{{number(days,1)}} days'
    distractors: ['{{number(365*average/(cogs+margin),1)}} days', '{{number(365*closing/cogs,1)}} days', '{{number(365*opening/cogs,1)}} days']
    explanation: Days on hand = 365 × {{average}} / {{cogs}} = **{{number(days,1)}} days**. Inventory is carried at cost, so dividing by revenue understates the figure.
    difficulty: 1

- id: cfa-fsa-days-of-payables
  variantCount: 50
  parameters: {cogs: {min: 400, max: 900, step: 10}, increase: {min: 30, max: 80, step: 5}, payables: {min: 50, max: 130, step: 2}}
  derived: {days: 365*payables/(cogs+increase)}
  example: {parameters: {cogs: 700, increase: 30, payables: 80}, expected: 40.0 days}
  questions:
  - stem: "In EUR millions, cost of sales is {{cogs}}, inventory rose by {{increase}} and average trade payables are {{payables}}. Based on purchases and 365 days, the number of days of payables is closest to:"
    correct: '{{number(days,1)}} days'
    distractors: ['{{number(365*payables/cogs,1)}} days', '{{number(365*payables/(cogs-increase),1)}} days', '{{number(365*(payables+increase)/cogs,1)}} days']
    explanation: Purchases = {{cogs}} + {{increase}} = {{cogs+increase}}. Days of payables = 365 × {{payables}} / {{cogs+increase}} = **{{number(days,1)}} days**. Cost of sales alone omits the purchases that went into inventory.
    difficulty: 2

- id: cfa-fsa-dupont-three-factor
  variantCount: 50
  parameters: {margin: {min: 0.04, max: 0.12, step: 0.005}, turnover: {min: 0.7, max: 1.8, step: 0.1}, debtRatio: {min: 0.3, max: 1.5, step: 0.1}}
  derived: {roe: margin*turnover*(1+debtRatio)}
  example: {parameters: {margin: 0.08, turnover: 1.5, debtRatio: 0.5}, expected: 18.00%}
  questions:
  - stem: "A company has a net profit margin of {{percent(margin,1)}}, total asset turnover of {{number(turnover,1)}} and a ratio of total liabilities to equity of {{number(debtRatio,1)}}. Its return on equity is closest to:"
    correct: '{{percent(roe,2)}}'
    distractors: ['{{percent(margin*turnover*debtRatio,2)}}', '{{percent(margin*turnover,2)}}', '{{percent(margin*(1+debtRatio),2)}}']
    explanation: ROE = {{percent(margin,1)}} × {{number(turnover,1)}} × {{number(1+debtRatio,1)}} = **{{percent(roe,2)}}**. The leverage factor is assets to equity, which is one plus liabilities to equity, not that ratio itself.
    difficulty: 2

- id: cfa-fsa-dupont-five-factor
  variantCount: 50
  parameters: {tax: {min: 0.2, max: 0.35, step: 0.05}, burden: {min: 0.7, max: 0.9, step: 0.05}, margin: {min: 0.08, max: 0.18, step: 0.01}, turnover: {min: 0.6, max: 1.4, step: 0.1}, leverage: {min: 1.5, max: 2.6, step: 0.1}}
  derived: {roe: (1-tax)*burden*margin*turnover*leverage}
  example: {parameters: {tax: 0.25, burden: 0.8, margin: 0.1, turnover: 1.2, leverage: 2}, expected: 14.40%}
  questions:
  - stem: "A company has a tax rate of {{percent(tax,0)}}, an interest burden (EBT/EBIT) of {{number(burden,2)}}, an EBIT margin of {{percent(margin,0)}}, asset turnover of {{number(turnover,1)}} and assets to equity of {{number(leverage,1)}}. Its ROE is closest to:"
    correct: '{{percent(roe,2)}}'
    distractors: ['{{percent(roe*tax/(1-tax),2)}}', '{{percent(roe*(1-burden)/burden,2)}}', '{{percent(roe/leverage,2)}}']
    explanation: ROE = {{number(1-tax,2)}} × {{number(burden,2)}} × {{percent(margin,0)}} × {{number(turnover,1)}} × {{number(leverage,1)}} = **{{percent(roe,2)}}**. The tax burden is one minus the tax rate; using the rate itself understates ROE.
    difficulty: 2

- id: cfa-fsa-interest-coverage
  variantCount: 50
  parameters: {income: {min: 60, max: 240, step: 3}, interest: {min: 15, max: 50, step: 1}}
  derived: {tax: income/3, ratio: (income+tax+interest)/interest}
  example: {parameters: {income: 90, interest: 20}, expected: '7.00'}
  questions:
  - stem: "In EUR millions, net income is {{income}}, income tax expense is {{tax}} and interest expense is {{interest}}. The EBIT interest coverage ratio is closest to:"
    correct: '{{number(ratio,2)}}'
    distractors: ['{{number(ratio-1,2)}}', '{{number(income/interest,2)}}', '{{number(income/interest+1,2)}}']
    explanation: Coverage = ({{income}} + {{tax}} + {{interest}}) / {{interest}} = **{{number(ratio,2)}}**. Using pretax income forgets to add the interest back.
    difficulty: 1

- id: cfa-fsa-fixed-charge-coverage
  variantCount: 50
  parameters: {ebit: {min: 120, max: 400, step: 5}, interest: {min: 20, max: 50, step: 1}, leases: {min: 10, max: 40, step: 1}}
  derived: {ratio: (ebit+leases)/(interest+leases)}
  example: {parameters: {ebit: 180, interest: 30, leases: 20}, expected: '4.00'}
  questions:
  - stem: "EBIT is EUR {{ebit}} million, after lease payments of EUR {{leases}} million. Interest payments are EUR {{interest}} million. The fixed charge coverage ratio is closest to:"
    correct: '{{number(ratio,2)}}'
    distractors: ['{{number(ebit/interest,2)}}', '{{number(ebit/(interest+leases),2)}}', '{{number((ebit+leases)/interest,2)}}']
    explanation: Coverage = ({{ebit}} + {{leases}}) / ({{interest}} + {{leases}}) = **{{number(ratio,2)}}**. Leaving leases out of the numerator charges them twice.
    difficulty: 2

- id: cfa-fsa-debt-to-capital
  variantCount: 50
  parameters: {shortDebt: {min: 30, max: 90, step: 5}, longDebt: {min: 150, max: 400, step: 10}, payables: {min: 60, max: 150, step: 10}, equity: {min: 500, max: 900, step: 10}}
  derived: {debt: shortDebt+longDebt, ratio: debt/(debt+equity)}
  example: {parameters: {shortDebt: 50, longDebt: 250, payables: 100, equity: 700}, expected: 30.0%}
  questions:
  - stem: "In EUR millions, a company has short-term borrowings of {{shortDebt}}, long-term debt of {{longDebt}}, trade payables of {{payables}} and equity of {{equity}}. Its debt-to-capital ratio is closest to:"
    correct: '{{percent(ratio,1)}}'
    distractors: ['{{percent(debt/equity,1)}}', '{{percent((debt+payables)/(debt+payables+equity),1)}}', '{{percent(longDebt/(longDebt+equity),1)}}']
    explanation: Debt is {{shortDebt}} + {{longDebt}} = {{debt}}, and {{debt}} / ({{debt}} + {{equity}}) = **{{percent(ratio,1)}}**. Trade payables bear no interest, so including them overstates debt.
    difficulty: 1

- id: cfa-fsa-deferred-tax-liability
  variantCount: 50
  parameters: {cost: {min: 240000, max: 960000, step: 12000}, taxLife: {values: [4, 5, 6]}, age: {values: [2, 3]}, tax: {values: [0.2, 0.25, 0.3]}}
  derived: {carrying: cost*(1-age/10), base: cost*(1-age/taxLife), liability: (carrying-base)*tax}
  example: {parameters: {cost: 600000, taxLife: 5, age: 2, tax: 0.25}, expected: 'EUR 30,000'}
  questions:
  - stem: "An asset costing EUR {{number(cost,0)}} is depreciated straight-line to zero over 10 years in the accounts and {{taxLife}} years for tax. At a tax rate of {{percent(tax,0)}}, the deferred tax liability after {{age}} years is closest to:"
    correct: EUR {{number(liability,0)}}
    distractors: ['EUR {{number(carrying-base,0)}}', 'EUR {{number(liability/age,0)}}', 'EUR {{number((carrying-base)*(1-tax),0)}}']
    explanation: (Carrying amount {{number(carrying,0)}} − tax base {{number(base,0)}}) × {{percent(tax,0)}} = **EUR {{number(liability,0)}}**. The liability is cumulative; {{number(liability/age,0)}} is only one year's increase.
    difficulty: 3

- id: cfa-fsa-income-tax-expense
  variantCount: 50
  parameters: {payable: {min: 100, max: 300, step: 1}, liability: {min: 8, max: 30, step: 1}, asset: {min: 4, max: 25, step: 1}}
  derived: {expense: payable+liability-asset}
  example: {parameters: {payable: 200, liability: 20, asset: 5}, expected: EUR 215 million}
  questions:
  - stem: "Current tax for the year is EUR {{payable}} million. Through profit or loss, deferred tax liabilities rose by EUR {{liability}} million and deferred tax assets rose by EUR {{asset}} million. Income tax expense is closest to:"
    correct: EUR {{expense}} million
    distractors: ['EUR {{payable-liability+asset}} million', 'EUR {{payable+liability+asset}} million', 'EUR {{payable-liability-asset}} million']
    explanation: Tax expense = {{payable}} + {{liability}} − {{asset}} = **EUR {{expense}} million**. A larger deferred tax asset is a future tax saving, so adding it has the wrong sign.
    difficulty: 2

- id: cfa-fsa-effective-interest-liability
  variantCount: 50
  parameters: {proceeds: {min: 900000, max: 960000, step: 1000}, coupon: {min: 0.03, max: 0.05, step: 0.005}, market: {min: 0.06, max: 0.07, step: 0.005}}
  derived: {amortization: proceeds*market-1000000*coupon}
  constraints: [amortization > 5000, amortization*3 < 1000000-proceeds]
  example: {parameters: {proceeds: 920000, coupon: 0.04, market: 0.06}, expected: 'EUR 935,200'}
  questions:
  - stem: "Bonds with a face value of EUR 1,000,000 and a {{percent(coupon,1)}} annual coupon are issued for EUR {{number(proceeds,0)}}, an effective rate of {{percent(market,1)}}. Their carrying amount just after the first coupon is closest to:"
    correct: EUR {{number(proceeds+amortization,0)}}
    distractors: ['EUR {{number(proceeds-amortization,0)}}', 'EUR {{number(proceeds*(1+market),0)}}', 'EUR {{number(proceeds+1000000*(market-coupon),0)}}']
    explanation: "{{number(proceeds,0)}} + interest expense of {{number(proceeds*market,0)}} − coupon of {{number(1000000*coupon,0)}} = **EUR {{number(proceeds+amortization,0)}}**. Interest accrues on the carrying amount; applying the effective rate to face value overstates it."
    difficulty: 3

- id: cfa-fsa-lease-expense
  variantCount: 50
  parameters: {payment: {min: 20000, max: 150000, step: 2000}, rate: {min: 0.04, max: 0.1, step: 0.01}, years: {min: 4, max: 10, step: 1}}
  derived: {liability: payment*(1-(1+rate)**(-years))/rate, expense: liability*(rate+1/years)}
  example: {parameters: {payment: 100000, rate: 0.1, years: 5}, expected: 'EUR 113,724'}
  questions:
  - stem: "An IFRS lessee will pay EUR {{number(payment,0)}} at each year-end for {{years}} years. The discount rate is {{percent(rate,0)}} and the right-of-use asset is depreciated straight-line over the lease. Total Year 1 expense is closest to:"
    correct: EUR {{number(expense,0)}}
    distractors: ['EUR {{number(payment,0)}}', 'EUR {{number(liability/years,0)}}', 'EUR {{number(payment+liability*rate,0)}}']
    explanation: The payments have a present value of {{number(liability,0)}}. Depreciation of {{number(liability/years,0)}} plus interest of {{number(liability*rate,0)}} gives about **EUR {{number(expense,0)}}**. An expense equal to the payment describes a US GAAP operating lease.
    difficulty: 3

- id: cfa-fsa-comprehensive-income
  variantCount: 50
  parameters: {income: {min: 150, max: 450, step: 1}, gain: {min: 10, max: 40, step: 1}, loss: {min: 8, max: 35, step: 1}, dividends: {min: 40, max: 90, step: 5}}
  derived: {total: income+gain-loss}
  example: {parameters: {income: 200, gain: 30, loss: 10, dividends: 50}, expected: EUR 220 million}
  questions:
  - stem: "In EUR millions after tax, a group reports net income of {{income}}, an unrealized gain of {{gain}} on securities at fair value through OCI, a loss of {{loss}} on translating foreign subsidiaries, and dividends paid of {{dividends}}. Total comprehensive income is closest to:"
    correct: EUR {{total}} million
    distractors: ['EUR {{total-dividends}} million', 'EUR {{income+gain}} million', 'EUR {{income-loss}} million']
    explanation: Comprehensive income = {{income}} + {{gain}} − {{loss}} = **EUR {{total}} million**. Dividends are a transaction with owners and are not deducted.
    difficulty: 1

- id: cfa-fsa-capitalization-effect
  variantCount: 50
  parameters: {outlay: {min: 120000, max: 900000, step: 6000}, life: {values: [3, 5, 6, 8]}, tax: {values: [0.2, 0.25, 0.3]}}
  derived: {effect: outlay*(1-1/life)*(1-tax)}
  example: {parameters: {outlay: 300000, life: 5, tax: 0.25}, expected: 'EUR 180,000'}
  questions:
  - stem: "At the start of the year, a company capitalizes EUR {{number(outlay,0)}} of costs and amortizes them straight-line to zero over {{life}} years. At a tax rate of {{percent(tax,0)}}, first-year net income exceeds what immediate expensing would give by an amount closest to:"
    correct: EUR {{number(effect,0)}}
    distractors: ['EUR {{number(outlay*(1-tax),0)}}', 'EUR {{number(effect/(1-tax),0)}}', 'EUR {{number(outlay,0)}}']
    explanation: ({{number(outlay,0)}} − {{number(outlay/life,0)}}) × (1 − {{percent(tax,0)}}) = **EUR {{number(effect,0)}}**. Taking the whole after-tax outlay forgets the first year's amortization.
    difficulty: 2

- id: cfa-fsa-remaining-useful-life
  variantCount: 50
  parameters: {gross: {min: 600, max: 980, step: 10}, accumulated: {min: 200, max: 450, step: 10}, expense: {min: 35, max: 80, step: 1}}
  derived: {life: (gross-accumulated)/expense}
  example: {parameters: {gross: 800, accumulated: 300, expense: 50}, expected: 10.0 years}
  questions:
  - stem: "In EUR millions, gross equipment is {{gross}}, accumulated depreciation is {{accumulated}} and annual straight-line depreciation is {{expense}}. With no residual value, the average remaining useful life is closest to:"
    correct: '{{number(life,1)}} years'
    distractors: ['{{number(gross/expense,1)}} years', '{{number(accumulated/expense,1)}} years', '{{number(gross/accumulated,1)}} years']
    explanation: Remaining life = ({{gross}} − {{accumulated}}) / {{expense}} = **{{number(life,1)}} years**. Dividing accumulated depreciation by the expense gives the average age instead.
    difficulty: 1

- id: cfa-fsa-defensive-interval
  variantCount: 50
  parameters: {cash: {min: 30, max: 90, step: 2}, receivables: {min: 50, max: 140, step: 2}, inventory: {min: 40, max: 120, step: 5}, expenses: {min: 600, max: 950, step: 10}, depreciation: {min: 50, max: 110, step: 10}}
  derived: {days: 365*(cash+receivables)/(expenses-depreciation)}
  example: {parameters: {cash: 40, receivables: 80, inventory: 60, expenses: 800, depreciation: 70}, expected: 60.0 days}
  questions:
  - stem: "In EUR millions, cash is {{cash}}, receivables are {{receivables}} and inventory is {{inventory}}. Annual expenses of {{expenses}} include depreciation of {{depreciation}}, the only non-cash item. Using 365 days, the defensive interval is closest to:"
    correct: '{{number(days,1)}} days'
    distractors: ['{{number(365*(cash+receivables)/expenses,1)}} days', '{{number(365*(cash+receivables)/(expenses+depreciation),1)}} days', '{{number(days*cash/(cash+receivables),1)}} days']
    explanation: ({{cash}} + {{receivables}}) / [({{expenses}} − {{depreciation}})/365] = **{{number(days,1)}} days**. Depreciation uses no cash, so leaving it in daily spending shortens the interval.
    difficulty: 2

- id: cfa-fsa-gross-margin-forecast
  variantCount: 50
  parameters: {margin: {min: 0.25, max: 0.55, step: 0.01}, priceRise: {min: 0.01, max: 0.04, step: 0.01}, costRise: {min: 0.06, max: 0.12, step: 0.01}}
  derived: {grossMarginForecast: 1-(1-margin)*(1+costRise)/(1+priceRise)}
  example: {parameters: {margin: 0.4, priceRise: 0.02, costRise: 0.1}, expected: 35.3%}
  questions:
  - stem: "A manufacturer has a gross margin of {{percent(margin,0)}}. Next year its selling prices rise {{percent(priceRise,0)}} and its unit cost of sales rises {{percent(costRise,0)}}, with unchanged volume. The forecast gross margin is closest to:"
    correct: '{{percent(grossMarginForecast,1)}}'
    distractors: ['{{percent(margin+priceRise-costRise,1)}}', '{{percent(1-(1-margin)*(1+costRise),1)}}', '{{percent(margin-costRise,1)}}']
    explanation: Margin = 1 − {{number(1-margin,2)}} × {{number(1+costRise,2)}} / {{number(1+priceRise,2)}} = **{{percent(grossMarginForecast,1)}}**. Subtracting the gap between the two growth rates ignores that costs are only part of revenue.
    difficulty: 3
