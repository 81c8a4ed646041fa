exam: CFA
part: economics
templates:
- id: cfa-ec-breakeven-price
  variantCount: 50
  parameters: {fixed: {min: 40000, max: 120000, step: 2000}, variable: {min: 130000, max: 300000, step: 5000}, units: {min: 4000, max: 12000, step: 500}}
  derived: {price: (fixed+variable)/units}
  example: {parameters: {fixed: 50000, variable: 150000, units: 8000}, expected: EUR 25.00}
  questions:
  - stem: "At its minimum average total cost, a perfectly competitive firm makes {{number(units,0)}} units, with fixed costs of EUR {{number(fixed,0)}} and variable costs of EUR {{number(variable,0)}}, including opportunity costs. The lowest price at which it stays in the market in the long run is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number(variable/units,2)}}', 'EUR {{number(fixed/units,2)}}', 'EUR {{number((variable-fixed)/units,2)}}']
    explanation: In the long run, price must cover average total cost, {{number(fixed+variable,0)}} / {{number(units,0)}} = **EUR {{number(price,2)}}**. Average variable cost matters only for the short-run shutdown decision.
    difficulty: 1

- id: cfa-ec-monopoly-price
  variantCount: 50
  parameters: {intercept: {min: 120, max: 300, step: 2}, slope: {values: [4, 5]}, cost: {min: 20, max: 60, step: 2}}
  derived: {quantity: (intercept-cost)/(2*slope), price: intercept-slope*quantity}
  example: {parameters: {intercept: 200, slope: 4, cost: 40}, expected: EUR 120}
  questions:
  - stem: "A single-price monopolist faces demand P = {{intercept}} − {{slope}}Q, in euros, and a constant marginal cost of EUR {{cost}}. Its profit-maximizing price is closest to:"
    correct: EUR {{number(price,0)}}
    distractors: ['EUR {{cost}}', 'EUR {{number(intercept/2,0)}}', 'EUR {{number(price-cost,0)}}']
    explanation: Setting marginal revenue {{intercept}} − {{2*slope}}Q equal to {{cost}} gives Q = {{number(quantity,2)}}, so P = **EUR {{number(price,0)}}** on the demand curve. Price equals marginal cost only under perfect competition.
    difficulty: 2

- id: cfa-ec-herfindahl-index
  variantCount: 50
  parameters: {shareA: {min: 35, max: 48, step: 1}, shareB: {min: 22, max: 32, step: 1}, shareC: {min: 12, max: 21, step: 1}}
  derived: {shareD: 100-shareA-shareB-shareC, index: shareA*shareA+shareB*shareB+(shareC+shareD)**2}
  constraints: [shareD >= 5, shareD < shareC]
  example: {parameters: {shareA: 40, shareB: 30, shareC: 20}, expected: '3,400'}
  questions:
  - stem: "Four firms have market shares of {{shareA}}%, {{shareB}}%, {{shareC}}% and {{shareD}}%. The two smallest merge. On a scale of 0 to 10,000, the new Herfindahl-Hirschman index is closest to:"
    correct: '{{number(index,0)}}'
    distractors: ['{{number(index-2*shareC*shareD,0)}}', '{{number(2*shareC*shareD,0)}}', '{{number((shareA+shareB)**2+shareC*shareC+shareD*shareD,0)}}']
    explanation: HHI = {{shareA}}² + {{shareB}}² + {{shareC+shareD}}² = **{{number(index,0)}}**. Squaring the two merging shares separately gives the index before the merger.
    difficulty: 1

- id: cfa-ec-price-elasticity
  variantCount: 50
  parameters: {intercept: {min: 400, max: 900, step: 20}, slope: {min: 4, max: 9, step: 1}, price: {min: 20, max: 60, step: 2}}
  derived: {quantity: intercept-slope*price, elasticity: slope*price/quantity}
  constraints: [elasticity > 0.3, abs(elasticity-1) > 0.1, quantity > 120]
  example: {parameters: {intercept: 600, slope: 5, price: 40}, expected: '-0.50'}
  questions:
  - stem: "Demand is Q = {{intercept}} − {{slope}}P. At a price of {{price}}, the own-price elasticity of demand is closest to:"
    correct: '{{number(-elasticity,2)}}'
    distractors: ['{{number(-1/elasticity,2)}}', '{{number(-slope,2)}}', '{{number(-slope*price/intercept,2)}}']
    explanation: Q = {{quantity}}, so elasticity = −{{slope}} × {{price}}/{{quantity}} = **{{number(-elasticity,2)}}**. The slope alone is not an elasticity because it depends on the units.
    difficulty: 2

- id: cfa-ec-fiscal-multiplier
  variantCount: 50
  parameters: {spending: {min: 5, max: 40, step: 1}, mpc: {min: 0.65, max: 0.9, step: 0.05}, tax: {min: 0.2, max: 0.4, step: 0.05}}
  derived: {outputChange: spending/(1-mpc*(1-tax))}
  example: {parameters: {spending: 10, mpc: 0.8, tax: 0.25}, expected: EUR 25.0 billion}
  questions:
  - stem: "In a closed economy, the marginal propensity to consume is {{number(mpc,2)}} and the income tax rate is {{percent(tax,0)}}. Government spending rises by EUR {{spending}} billion. The multiplier model implies a rise in output closest to:"
    correct: EUR {{number(outputChange,1)}} billion
    distractors: ['EUR {{number(spending/(1-mpc),1)}} billion', 'EUR {{number(outputChange*mpc,1)}} billion', 'EUR {{number(spending/(1-mpc*tax),1)}} billion']
    explanation: "{{spending}} / [1 − {{number(mpc,2)}} × {{number(1-tax,2)}}] = **EUR {{number(outputChange,1)}} billion**. Using 1/(1 − MPC) ignores the tax taken from each round of income."
    difficulty: 2

- id: cfa-ec-money-creation
  variantCount: 50
  parameters: {deposit: {min: 20, max: 150, step: 1}, reserve: {values: [0.04, 0.05, 0.08, 0.1, 0.125]}}
  derived: {loans: deposit/reserve-deposit}
  example: {parameters: {deposit: 50, reserve: 0.1}, expected: EUR 450 million}
  questions:
  - stem: "Banks receive a new cash deposit of EUR {{deposit}} million. The reserve requirement is {{percent(reserve,1)}}, banks lend all excess reserves and every loan is redeposited. Total new loans across the system are closest to:"
    correct: EUR {{number(loans,0)}} million
    distractors: ['EUR {{number(deposit/reserve,0)}} million', 'EUR {{number(deposit*(1-reserve),0)}} million', 'EUR {{number(deposit/reserve+deposit,0)}} million']
    explanation: Loans = total deposits − reserves = {{deposit}}/{{number(reserve,3)}} − {{deposit}} = **EUR {{number(loans,0)}} million**. The multiplier alone gives total deposits, including the original one.
    difficulty: 2

- id: cfa-ec-policy-stance
  variantCount: 50
  parameters: {growth: {min: 1, max: 3.5, step: 0.1}, target: {values: [2, 2.5, 3]}, gap: {min: 0.4, max: 1.6, step: 0.1}, policy: {min: 6, max: 9, step: 0.25}}
  derived: {rateGap: policy-growth-target}
  constraints: [rateGap > gap+0.1, rateGap > 0.3]
  example: {parameters: {growth: 2, target: 3, gap: 1, policy: 6.5}, expected: 1.50 points}
  questions:
  - stem: "Real trend growth is {{number(growth,1)}}%, the inflation target is {{number(target,1)}}% and current inflation is {{number(target+gap,1)}}%. Long-run inflation expectations are at target. A policy rate of {{number(policy,2)}}% exceeds the neutral rate by a number of percentage points closest to:"
    correct: '{{number(rateGap,2)}} points'
    distractors: ['{{number(rateGap-gap,2)}} points', '{{number(policy-growth,2)}} points', '{{number(policy-target,2)}} points']
    explanation: The neutral rate is trend growth plus target inflation, {{number(growth+target,1)}}%. The gap is {{number(policy,2)}} − {{number(growth+target,1)}} = **{{number(rateGap,2)}} points**. Using current inflation overstates the neutral rate.
    difficulty: 2

- id: cfa-ec-gdp-deflator
  variantCount: 50
  parameters: {nominal: {min: 800, max: 2900, step: 10}, deflator: {min: 108, max: 135, step: 1}}
  derived: {real: nominal*100/deflator}
  example: {parameters: {nominal: 1500, deflator: 120}, expected: 'EUR 1,250 billion'}
  questions:
  - stem: "Nominal GDP is EUR {{number(nominal,0)}} billion and the GDP deflator is {{deflator}} (base year 100). Real GDP at base-year prices is closest to:"
    correct: EUR {{number(real,0)}} billion
    distractors: ['EUR {{number(nominal*deflator/100,0)}} billion', 'EUR {{number(nominal*(2-deflator/100),0)}} billion', 'EUR {{number(nominal-real,0)}} billion']
    explanation: Real GDP = {{number(nominal,0)}} × 100/{{deflator}} = **EUR {{number(real,0)}} billion**. Cutting nominal GDP by {{deflator-100}}% applies the price rise to the wrong base.
    difficulty: 1

- id: cfa-ec-trade-balance
  variantCount: 50
  parameters: {saving: {min: 420, max: 560, step: 1}, investment: {min: 260, max: 340, step: 5}, taxes: {min: 500, max: 700, step: 10}, deficit: {min: 20, max: 70, step: 5}}
  derived: {tradeBalance: saving-investment-deficit}
  example: {parameters: {saving: 450, investment: 300, taxes: 600, deficit: 50}, expected: EUR 100 billion}
  questions:
  - stem: "In EUR billions, private saving is {{saving}}, private investment is {{investment}}, net taxes are {{taxes}} and government purchases are {{taxes+deficit}}. The current account surplus is closest to:"
    correct: EUR {{tradeBalance}} billion
    distractors: ['EUR {{tradeBalance+2*deficit}} billion', 'EUR {{tradeBalance+deficit}} billion', 'EUR {{saving-deficit}} billion']
    explanation: Current account = (S − I) + (T − G) = {{saving-investment}} − {{deficit}} = **EUR {{tradeBalance}} billion**. A budget deficit absorbs saving, so adding it has the wrong sign.
    difficulty: 2

- id: cfa-ec-tariff-deadweight-loss
  variantCount: 50
  parameters: {tariff: {min: 4, max: 20, step: 2}, supply: {min: 10, max: 35, step: 1}, demand: {min: 8, max: 30, step: 1}}
  derived: {loss: tariff*(supply+demand)/2}
  example: {parameters: {tariff: 10, supply: 20, demand: 10}, expected: EUR 150 thousand}
  questions:
  - stem: "A small country imposes a tariff of EUR {{tariff}} per unit. In thousands of units, domestic output rises from 100 to {{100+supply}} and consumption falls from 250 to {{250-demand}}. With linear supply and demand, the deadweight loss is closest to:"
    correct: EUR {{number(loss,0)}} thousand
    distractors: ['EUR {{number(2*loss,0)}} thousand', 'EUR {{number(tariff*(150-supply-demand),0)}} thousand', 'EUR {{number(tariff*(100+supply/2),0)}} thousand']
    explanation: The production and consumption triangles total ½ × {{tariff}} × ({{supply}} + {{demand}}) = **EUR {{number(loss,0)}} thousand**. Tariff revenue is a transfer to the government, not a loss.
    difficulty: 3

- id: cfa-ec-cross-rate
  variantCount: 50
  parameters: {euro: {min: 1.05, max: 1.2, step: 0.002}, pound: {min: 1.24, max: 1.4, step: 0.002}}
  derived: {cross: euro/pound}
  example: {parameters: {euro: 1.1, pound: 1.25}, expected: '0.8800'}
  questions:
  - stem: "One euro costs USD {{number(euro,4)}} and one pound costs USD {{number(pound,4)}}. The price of one euro in pounds is closest to:"
    correct: '{{number(cross,4)}}'
    distractors: ['{{number(1/cross,4)}}', '{{number(euro*pound,4)}}', '{{number(1/(euro*pound),4)}}']
    explanation: GBP per EUR = {{number(euro,4)}} / {{number(pound,4)}} = **{{number(cross,4)}}**. The inverse is the price of one pound in euros.
    difficulty: 1

- id: cfa-ec-currency-depreciation
  variantCount: 50
  parameters: {opening: {min: 1.02, max: 1.18, step: 0.005}, rise: {min: 0.05, max: 0.16, step: 0.005}}
  derived: {currencyDepreciation: opening/(opening+rise)-1}
  example: {parameters: {opening: 1.1, rise: 0.1}, expected: -8.33%}
  questions:
  - stem: "The exchange rate moves from {{number(opening,3)}} to {{number(opening+rise,3)}} US dollars per euro. The change in the value of the dollar against the euro is closest to:"
    correct: '{{percent(currencyDepreciation,2)}}'
    distractors: ['{{percent(-rise/opening,2)}}', '{{percent(rise/opening,2)}}', '{{percent(-currencyDepreciation,2)}}']
    explanation: Invert the quote to price the dollar. {{number(opening,3)}} / {{number(opening+rise,3)}} − 1 = **{{percent(currencyDepreciation,2)}}**. The dollar's loss is not simply the euro's {{percent(rise/opening,2)}} gain with its sign changed.
    difficulty: 2

- id: cfa-ec-forward-exchange-rate
  variantCount: 50
  parameters: {spot: {min: 1.05, max: 1.25, step: 0.002}, usd: {min: 0.04, max: 0.06, step: 0.005}, eur: {min: 0.01, max: 0.03, step: 0.005}, days: {values: [90, 180, 270]}}
  derived: {forward: spot*(1+usd*days/360)/(1+eur*days/360)}
  example: {parameters: {spot: 1.2, usd: 0.04, eur: 0.02, days: 180}, expected: '1.2119'}
  questions:
  - stem: "The spot rate is {{number(spot,4)}} USD per EUR. Annualized {{days}}-day simple rates (actual/360) are {{percent(usd,1)}} in dollars and {{percent(eur,1)}} in euros. The no-arbitrage {{days}}-day forward rate is closest to:"
    correct: '{{number(forward,4)}}'
    distractors: ['{{number(spot*spot/forward,4)}}', '{{number(spot*(1+usd)/(1+eur),4)}}', '{{number(spot,4)}}']
    explanation: F = {{number(spot,4)}} × (1 + {{percent(usd,1)}} × {{days}}/360) / (1 + {{percent(eur,1)}} × {{days}}/360) = **{{number(forward,4)}}**. The price currency's rate goes in the numerator; swapping the rates turns the premium into a discount.
    difficulty: 2

- id: cfa-ec-forward-points
  variantCount: 50
  parameters: {spot: {min: 1.2, max: 1.4, step: 0.0005}, points: {min: 15, max: 95, step: 1}}
  derived: {forward: spot-points/10000}
  example: {parameters: {spot: 1.3, points: 40}, expected: '1.2960'}
  questions:
  - stem: "A dealer quotes a spot rate of {{number(spot,4)}} USD per GBP and six-month forward points of −{{points}}. The six-month forward rate is closest to:"
    correct: '{{number(forward,4)}}'
    distractors: ['{{number(spot+points/10000,4)}}', '{{number(spot-points/1000,4)}}', '{{number(spot-points/20000,4)}}']
    explanation: Forward = {{number(spot,4)}} − {{points}}/10,000 = **{{number(forward,4)}}**. Points are quoted for the contract's own maturity, so halving them for six months is a mistake.
    difficulty: 1

- id: cfa-ec-real-exchange-rate
  variantCount: 50
  parameters: {nominal: {min: 0.075, max: 0.12, step: 0.005}, foreign: {min: 0.04, max: 0.08, step: 0.005}, domestic: {min: 0.01, max: 0.03, step: 0.005}}
  derived: {realExchangeRate: (1+nominal)*(1+foreign)/(1+domestic)-1}
  example: {parameters: {nominal: 0.1, foreign: 0.05, domestic: 0.02}, expected: 13.24%}
  questions:
  - stem: "The nominal exchange rate, in domestic currency per unit of foreign currency, rises {{percent(nominal,1)}}. Foreign prices rise {{percent(foreign,1)}} and domestic prices {{percent(domestic,1)}}. The change in the real exchange rate, quoted the same way, is closest to:"
    correct: '{{percent(realExchangeRate,2)}}'
    distractors: ['{{percent((1+nominal)*(1+domestic)/(1+foreign)-1,2)}}', '{{percent((1+nominal)/(1+domestic)-1,2)}}', '{{percent((1+foreign)/(1+domestic)-1,2)}}']
    explanation: "{{number(1+nominal,3)}} × {{number(1+foreign,3)}} / {{number(1+domestic,3)}} − 1 = **{{percent(realExchangeRate,2)}}**. Foreign inflation makes foreign goods dearer, so swapping the two price levels understates the rise."
    difficulty: 3

- id: cfa-ec-unemployment-rate
  variantCount: 50
  parameters: {employed: {min: 20, max: 32, step: 0.5}, unemployed: {min: 1.4, max: 3.4, step: 0.1}, discouraged: {min: 0.3, max: 0.9, step: 0.1}, population: {min: 42, max: 50, step: 1}}
  derived: {unemploymentRate: unemployed/(employed+unemployed)}
  example: {parameters: {employed: 23, unemployed: 2, discouraged: 0.5, population: 42}, expected: 8.00%}
  questions:
  - stem: "Of {{population}} million people of working age, {{number(employed,1)}} million have a job, {{number(unemployed,1)}} million are jobless and seeking work, and {{number(discouraged,1)}} million have given up looking. The unemployment rate is closest to:"
    correct: '{{percent(unemploymentRate,2)}}'
    distractors: ['{{percent(unemployed/population,2)}}', '{{percent(unemployed/employed,2)}}', '{{percent((unemployed+discouraged)/(employed+unemployed+discouraged),2)}}']
    explanation: "{{number(unemployed,1)}} / ({{number(employed,1)}} + {{number(unemployed,1)}}) = **{{percent(unemploymentRate,2)}}**. Discouraged workers are outside the labor force, so counting them overstates the rate."
    difficulty: 1
