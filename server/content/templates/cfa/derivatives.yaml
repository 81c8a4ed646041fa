exam: CFA
part: derivatives
templates:
- id: cfa-de-forward-price
  variantCount: 50
  parameters: {spot: {min: 60, max: 240, step: 2}, rate: {min: 0.03, max: 0.07, step: 0.005}, months: {values: [3, 6, 9]}}
  derived: {forward: spot*(1+rate)**(months/12)}
  example: {parameters: {spot: 100, rate: 0.04, months: 6}, expected: EUR 101.98}
  questions:
  - stem: "A share that pays no dividend trades at EUR {{spot}} and has an expected return of 12% a year. The effective annual risk-free rate is {{percent(rate,1)}}. The {{months}}-month forward price is closest to:"
    correct: EUR {{number(forward,2)}}
    distractors: ['EUR {{number(spot*(1+rate),2)}}', 'EUR {{number(spot*1.12**(months/12),2)}}', 'EUR {{number(spot*spot/forward,2)}}']
    explanation: F = {{spot}} × {{number(1+rate,3)}}^({{months}}/12) = **EUR {{number(forward,2)}}**. Arbitrage sets the forward price, so the share's expected return is irrelevant.
    difficulty: 1

- id: cfa-de-forward-with-carry
  variantCount: 50
  parameters: {spot: {min: 70, max: 200, step: 2}, income: {min: 3, max: 6, step: 0.5}, cost: {min: 1, max: 2.5, step: 0.5}, rate: {min: 0.03, max: 0.07, step: 0.01}}
  derived: {forward: (spot-income+cost)*(1+rate)}
  example: {parameters: {spot: 100, income: 4, cost: 2, rate: 0.05}, expected: EUR 102.90}
  questions:
  - stem: "An asset trades at EUR {{spot}}. Holding it for one year brings benefits with a present value of EUR {{number(income,2)}} and costs with a present value of EUR {{number(cost,2)}}. At an effective annual risk-free rate of {{percent(rate,0)}}, the one-year forward price is closest to:"
    correct: EUR {{number(forward,2)}}
    distractors: ['EUR {{number((spot+income-cost)*(1+rate),2)}}', 'EUR {{number(spot*(1+rate),2)}}', 'EUR {{number((spot+income+cost)*(1+rate),2)}}']
    explanation: F = ({{spot}} − {{number(income,2)}} + {{number(cost,2)}}) × {{number(1+rate,2)}} = **EUR {{number(forward,2)}}**. The forward buyer misses the benefits and avoids the costs, so reversing the signs is wrong.
    difficulty: 2

- id: cfa-de-index-forward
  variantCount: 50
  parameters: {spot: {min: 3000, max: 8000, step: 50}, rate: {min: 0.035, max: 0.06, step: 0.005}, dividend: {min: 0.01, max: 0.03, step: 0.005}, months: {values: [3, 6, 9]}}
  derived: {forward: spot*exp((rate-dividend)*months/12)}
  example: {parameters: {spot: 5000, rate: 0.04, dividend: 0.02, months: 6}, expected: '5,050.3'}
  questions:
  - stem: "An index stands at {{number(spot,0)}}. The risk-free rate is {{percent(rate,1)}} and the dividend yield is {{percent(dividend,1)}}, both annual and continuously compounded. The {{months}}-month forward price is closest to:"
    correct: '{{number(forward,1)}}'
    distractors: ['{{number(spot*exp(rate*months/12),1)}}', '{{number(spot*exp((rate+dividend)*months/12),1)}}', '{{number(spot*exp(rate-dividend),1)}}']
    explanation: F = {{number(spot,0)}} × e^[({{percent(rate,1)}} − {{percent(dividend,1)}}) × {{months}}/12] = **{{number(forward,1)}}**. Ignoring dividends overstates the net cost of carry.
    difficulty: 2

- id: cfa-de-forward-value
  variantCount: 50
  parameters: {forward: {min: 60, max: 150, step: 1}, gap: {min: 4, max: 15, step: 1}, rate: {min: 0.03, max: 0.06, step: 0.01}, months: {values: [3, 6, 9]}}
  derived: {factor: (1+rate)**(-months/12), forwardValue: forward+gap-forward*factor}
  example: {parameters: {forward: 100, gap: 5, rate: 0.04, months: 6}, expected: EUR 6.94}
  questions:
  - stem: "A long forward at EUR {{forward}} has {{months}} months left. The underlying, which has no income or holding costs, trades at EUR {{forward+gap}}. At an effective annual risk-free rate of {{percent(rate,0)}}, the position's value is closest to:"
    correct: EUR {{number(forwardValue,2)}}
    distractors: ['EUR {{number(gap,2)}}', 'EUR {{number(gap*factor,2)}}', 'EUR {{number(forward*(1-factor),2)}}']
    explanation: V = {{forward+gap}} − {{forward}}/{{number(1+rate,2)}}^({{months}}/12) = **EUR {{number(forwardValue,2)}}**. Spot minus the undiscounted forward price is the value only at expiration.
    difficulty: 2

- id: cfa-de-variation-margin
  variantCount: 50
  parameters: {contracts: {min: 3, max: 25, step: 1}, price: {min: 200, max: 280, step: 1}, fall: {min: 9, max: 18, step: 1}}
  derived: {loss: contracts*50*fall}
  example: {parameters: {contracts: 10, price: 240, fall: 12}, expected: 'EUR 6,000'}
  questions:
  - stem: "A trader buys {{contracts}} wheat futures of 50 tonnes each at EUR {{price}} a tonne and posts the initial margin of EUR 1,200 per contract. Maintenance margin is EUR 900 per contract. After settlement at EUR {{price-fall}}, the required deposit is closest to:"
    correct: EUR {{number(loss,0)}}
    distractors: ['EUR {{number(loss-300*contracts,0)}}', 'EUR {{number(50*fall,0)}}', 'EUR {{number(1200*contracts,0)}}']
    explanation: The balance falls to {{1200-50*fall}} per contract, below maintenance. Restoring the initial margin takes {{contracts}} × 50 × {{fall}} = **EUR {{number(loss,0)}}**. Topping up only to maintenance is not enough for futures.
    difficulty: 2

- id: cfa-de-fra-settlement
  variantCount: 50
  parameters: {notional: {min: 5, max: 50, step: 1}, fixed: {min: 0.02, max: 0.04, step: 0.001}, gap: {min: 0.004, max: 0.012, step: 0.001}}
  derived: {interest: notional*500000*gap, fraSettlement: interest/(1+(fixed+gap)/2)}
  example: {parameters: {notional: 10, fixed: 0.03, gap: 0.01}, expected: 'EUR 49,020'}
  questions:
  - stem: "A company pays {{percent(fixed,1)}} fixed on a EUR {{notional}} million FRA covering 180 days (actual/360). The reference rate sets at {{percent(fixed+gap,1)}}. The settlement received at the start of the period is closest to:"
    correct: EUR {{number(fraSettlement,0)}}
    distractors: ['EUR {{number(interest,0)}}', 'EUR {{number(interest/(1+fixed+gap),0)}}', 'EUR {{number(2*interest,0)}}']
    explanation: The interest difference is {{notional}} million × {{percent(gap,1)}} × 180/360 = {{number(interest,0)}}. Divided by 1 + {{percent(fixed+gap,1)}}/2, it gives **EUR {{number(fraSettlement,0)}}**. Skipping the discounting gives the amount due at the period's end.
    difficulty: 3

- id: cfa-de-swap-net-payment
  variantCount: 50
  parameters: {notional: {min: 10, max: 90, step: 2}, floating: {min: 0.02, max: 0.035, step: 0.001}, gap: {min: 0.003, max: 0.012, step: 0.001}}
  derived: {swapNetPayment: notional*500000*gap}
  example: {parameters: {notional: 20, floating: 0.03, gap: 0.005}, expected: 'EUR 50,000'}
  questions:
  - stem: "On a EUR {{notional}} million swap, a company pays {{percent(floating+gap,1)}} fixed and receives floating, both semiannually on a 30/360 basis. The floating rate for the period is {{percent(floating,1)}}. Its net payment is closest to:"
    correct: EUR {{number(swapNetPayment,0)}}
    distractors: ['EUR {{number(2*swapNetPayment,0)}}', 'EUR {{number(notional*500000*(floating+gap),0)}}', 'EUR {{number(notional*500000*floating,0)}}']
    explanation: "{{notional}} million × ({{percent(floating+gap,1)}} − {{percent(floating,1)}}) × 180/360 = **EUR {{number(swapNetPayment,0)}}**. The rates are annual, so omitting the half-year fraction doubles the payment."
    difficulty: 1

- id: cfa-de-par-swap-rate
  variantCount: 50
  parameters: {d1: {min: 0.97, max: 0.985, step: 0.001}, d2: {min: 0.93, max: 0.95, step: 0.002}, d3: {min: 0.87, max: 0.91, step: 0.001}}
  derived: {parSwapRate: (1-d3)/(d1+d2+d3)}
  example: {parameters: {d1: 0.98, d2: 0.94, d3: 0.88}, expected: 4.29%}
  questions:
  - stem: "The discount factors for one, two and three years are {{number(d1,3)}}, {{number(d2,3)}} and {{number(d3,3)}}. The fixed rate on a new three-year swap with annual payments is closest to:"
    correct: '{{percent(parSwapRate,2)}}'
    distractors: ['{{percent((1-d3)/3,2)}}', '{{percent((1/d3-1)/3,2)}}', '{{percent(1/d1-1,2)}}']
    explanation: Swap rate = (1 − {{number(d3,3)}}) / {{number(d1+d2+d3,3)}} = **{{percent(parSwapRate,2)}}**. Dividing by 3 rather than the sum of the factors leaves the fixed payments undiscounted.
    difficulty: 3

- id: cfa-de-long-call-profit
  variantCount: 50
  parameters: {strike: {min: 40, max: 90, step: 5}, gap: {min: 7, max: 18, step: 0.5}, premium: {min: 2, max: 6, step: 0.1}}
  derived: {profit: 100*(gap-premium)}
  example: {parameters: {strike: 50, gap: 10, premium: 3}, expected: EUR 700}
  questions:
  - stem: "An investor buys calls on 100 shares with an exercise price of EUR {{strike}}, paying EUR {{number(premium,2)}} per share. The share is at EUR {{number(strike+gap,2)}} at expiration. Ignoring interest, the profit is closest to:"
    correct: EUR {{number(profit,0)}}
    distractors: ['EUR {{number(100*gap,0)}}', 'EUR {{number(100*(gap+premium),0)}}', 'EUR {{number(100*(strike+gap-premium),0)}}']
    explanation: 100 × ({{number(strike+gap,2)}} − {{strike}} − {{number(premium,2)}}) = **EUR {{number(profit,0)}}**. The payoff of {{number(100*gap,0)}} ignores the premium paid.
    difficulty: 1

- id: cfa-de-short-put-maximum-loss
  variantCount: 50
  parameters: {strike: {min: 30, max: 90, step: 5}, gap: {min: 1, max: 5, step: 1}, premium: {min: 1.2, max: 4.5, step: 0.1}}
  derived: {loss: strike-premium}
  example: {parameters: {strike: 50, gap: 2, premium: 3}, expected: EUR 47.00}
  questions:
  - stem: "With a share at EUR {{strike+gap}}, a trader sells a put with an exercise price of EUR {{strike}} for EUR {{number(premium,2)}}. Ignoring interest, the maximum loss per share is closest to:"
    correct: EUR {{number(loss,2)}}
    distractors: ['EUR {{number(strike,2)}}', 'EUR {{number(premium,2)}}', 'EUR {{number(loss+gap,2)}}']
    explanation: If the share falls to zero, the seller pays {{strike}} and keeps {{number(premium,2)}}, losing **EUR {{number(loss,2)}}**. The premium is the buyer's maximum loss, not the seller's.
    difficulty: 1

- id: cfa-de-put-call-parity
  variantCount: 50
  parameters: {strike: {min: 50, max: 110, step: 5}, gap: {min: 1, max: 3, step: 0.5}, call: {min: 9, max: 14, step: 0.1}, rate: {min: 0.02, max: 0.05, step: 0.01}}
  derived: {spot: strike+gap, put: call+strike/(1+rate)-spot}
  constraints: [put > 2]
  example: {parameters: {strike: 105, gap: 2, call: 12, rate: 0.05}, expected: EUR 5.00}
  questions:
  - stem: "A share that pays no dividend trades at EUR {{number(spot,2)}}. A one-year European call with an exercise price of EUR {{strike}} costs EUR {{number(call,2)}}. At an effective annual risk-free rate of {{percent(rate,0)}}, the matching put's value is closest to:"
    correct: EUR {{number(put,2)}}
    distractors: ['EUR {{number(call-gap,2)}}', 'EUR {{number(2*call-put,2)}}', 'EUR {{number(call-gap+strike*rate,2)}}']
    explanation: p = c + PV(X) − S = {{number(call,2)}} + {{strike}}/{{number(1+rate,2)}} − {{number(spot,2)}} = **EUR {{number(put,2)}}**. Leaving the exercise price undiscounted overstates the put.
    difficulty: 2

- id: cfa-de-put-call-forward-parity
  variantCount: 50
  parameters: {strike: {min: 60, max: 120, step: 5}, gap: {min: 4, max: 12, step: 0.5}, put: {min: 2, max: 6, step: 0.1}, rate: {min: 0.03, max: 0.06, step: 0.01}}
  derived: {call: put+gap/(1+rate)}
  example: {parameters: {strike: 100, gap: 10.5, put: 3, rate: 0.05}, expected: EUR 13.00}
  questions:
  - stem: "An asset's one-year forward price is EUR {{number(strike+gap,2)}}. A one-year European put with an exercise price of EUR {{strike}} costs EUR {{number(put,2)}}. At an effective annual risk-free rate of {{percent(rate,0)}}, the matching call's value is closest to:"
    correct: EUR {{number(call,2)}}
    distractors: ['EUR {{number(put+gap,2)}}', 'EUR {{number(put+strike+gap-strike/(1+rate),2)}}', 'EUR {{number(call-put,2)}}']
    explanation: c = {{number(put,2)}} + ({{number(strike+gap,2)}} − {{strike}})/{{number(1+rate,2)}} = **EUR {{number(call,2)}}**. Discounting only the exercise price treats the forward price as a spot price.
    difficulty: 3

- id: cfa-de-binomial-call
  variantCount: 50
  parameters: {spot: {min: 40, max: 120, step: 2}, up: {min: 0.15, max: 0.3, step: 0.05}, down: {min: 0.1, max: 0.2, step: 0.05}, rate: {min: 0.02, max: 0.05, step: 0.01}}
  derived: {probability: (rate+down)/(up+down), payoff: spot*up, call: probability*payoff/(1+rate)}
  example: {parameters: {spot: 100, up: 0.2, down: 0.2, rate: 0.04}, expected: EUR 11.54}
  questions:
  - stem: "A share at EUR {{spot}} pays no dividend and will either rise {{percent(up,0)}} or fall {{percent(down,0)}} in one year. The annual risk-free rate is {{percent(rate,0)}}. A one-year European call with an exercise price of EUR {{spot}} is worth an amount closest to:"
    correct: EUR {{number(call,2)}}
    distractors: ['EUR {{number(probability*payoff,2)}}', 'EUR {{number(payoff/2/(1+rate),2)}}', 'EUR {{number((1-probability)*payoff/(1+rate),2)}}']
    explanation: The risk-neutral up probability is ({{number(1+rate,2)}} − {{number(1-down,2)}})/{{number(up+down,2)}} = {{number(probability,4)}}. Value = {{number(probability,4)}} × {{number(payoff,2)}}/{{number(1+rate,2)}} = **EUR {{number(call,2)}}**. Assuming equal probabilities ignores the no-arbitrage condition.
    difficulty: 3

- id: cfa-de-hedge-ratio
  variantCount: 50
  parameters: {strike: {min: 50, max: 100, step: 5}, up: {min: 6, max: 22, step: 1}, down: {min: 6, max: 20, step: 1}}
  derived: {shares: 1000*down/(up+down)}
  example: {parameters: {strike: 60, up: 15, down: 10}, expected: 400 shares}
  questions:
  - stem: "In one period, a share will be worth either EUR {{strike+up}} or EUR {{strike-down}}. An investor owns 1,000 puts, each on one share, that expire then with an exercise price of EUR {{strike}}. The number of shares to buy for a risk-free position is closest to:"
    correct: '{{number(shares,0)}} shares'
    distractors: ['{{number(1000-shares,0)}} shares', '{{number(1000,0)}} shares', '{{number(1000*(up+down)/down,0)}} shares']
    explanation: The put pays 0 or {{down}}, so the hedge is 1,000 × {{down}}/({{strike+up}} − {{strike-down}}) ≈ **{{number(shares,0)}} shares**. Using the up-state gain of {{up}} gives the call's hedge ratio.
    difficulty: 2

- id: cfa-de-call-lower-bound
  variantCount: 50
  parameters: {strike: {min: 40, max: 120, step: 5}, gap: {min: 3, max: 12, step: 0.5}, rate: {min: 0.03, max: 0.06, step: 0.01}}
  derived: {bound: strike+gap-strike/(1+rate)**2}
  example: {parameters: {strike: 100, gap: 5, rate: 0.05}, expected: EUR 14.30}
  questions:
  - stem: "A share that pays no dividend trades at EUR {{number(strike+gap,2)}}. The effective annual risk-free rate is {{percent(rate,0)}}. The no-arbitrage lower bound of a two-year European call with an exercise price of EUR {{strike}} is closest to:"
    correct: EUR {{number(bound,2)}}
    distractors: ['EUR {{number(gap,2)}}', 'EUR {{number(gap/(1+rate)**2,2)}}', 'EUR {{number(strike+gap-strike/(1+rate),2)}}']
    explanation: Lower bound = {{number(strike+gap,2)}} − {{strike}}/{{number(1+rate,2)}}² = **EUR {{number(bound,2)}}**. Spot minus the exercise price ignores that the exercise price is paid only in two years.
    difficulty: 2

- id: cfa-de-rate-futures-gain
  variantCount: 50
  parameters: {contracts: {min: 5, max: 60, step: 1}, rate: {min: 2.5, max: 4.5, step: 0.05}, bps: {min: 10, max: 45, step: 1}}
  derived: {gain: 25*contracts*bps}
  example: {parameters: {contracts: 10, rate: 3, bps: 20}, expected: 'EUR 5,000'}
  questions:
  - stem: "A trader buys {{contracts}} three-month interest rate futures at {{number(100-rate,2)}}, each on EUR 1 million for 90/360 of a year. The implied rate moves to {{number(rate-bps/100,2)}}%. The trader's gain or loss is closest to:"
    correct: EUR {{number(gain,0)}}
    distractors: ['EUR {{number(-gain,0)}}', 'EUR {{number(4*gain,0)}}', 'EUR {{number(-4*gain,0)}}']
    explanation: The rate falls {{bps}} bps from {{number(rate,2)}}%, and each basis point is worth EUR 25. The gain is {{contracts}} × {{bps}} × 25 = **EUR {{number(gain,0)}}**. The price is 100 minus the rate, so a buyer gains rather than loses when rates fall.
    difficulty: 2
