exam: CFA
part: equity
templates:
- id: cfa-eq-gordon-growth
  variantCount: 50
  parameters: {dividend: {min: 1, max: 5, step: 0.1}, growth: {min: 0.02, max: 0.05, step: 0.005}, rate: {min: 0.08, max: 0.12, step: 0.005}}
  derived: {price: dividend*(1+growth)/(rate-growth)}
  example: {parameters: {dividend: 2, growth: 0.04, rate: 0.09}, expected: EUR 41.60}
  questions:
  - stem: "A company has just paid an annual dividend of EUR {{number(dividend,2)}}, which will grow {{percent(growth,1)}} a year forever. At a required return of {{percent(rate,1)}}, the share's value is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number(price/(1+growth),2)}}', 'EUR {{number(dividend*(1+growth)/rate,2)}}', 'EUR {{number(dividend*(1+growth)/(rate+growth),2)}}']
    explanation: V = {{number(dividend,2)}} × {{number(1+growth,3)}} / ({{number(rate,3)}} − {{number(growth,3)}}) = **EUR {{number(price,2)}}**. Using the dividend just paid omits one year of growth.
    difficulty: 1

- id: cfa-eq-two-stage-dividend
  variantCount: 50
  parameters: {dividend: {min: 1, max: 4, step: 0.1}, fast: {min: 0.1, max: 0.2, step: 0.01}, growth: {min: 0.02, max: 0.05, step: 0.01}, rate: {min: 0.08, max: 0.12, step: 0.01}}
  derived: {d1: dividend*(1+fast), d2: d1*(1+fast), terminal: d2*(1+growth)/(rate-growth), early: d1/(1+rate)+d2/(1+rate)**2, price: early+terminal/(1+rate)**2}
  example: {parameters: {dividend: 2, fast: 0.1, growth: 0.05, rate: 0.1}, expected: EUR 46.00}
  questions:
  - stem: "A dividend of EUR {{number(dividend,2)}} has just been paid. It will grow {{percent(fast,0)}} a year for two years, then {{percent(growth,0)}} forever. At a required return of {{percent(rate,0)}}, the share's value is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number(early+terminal/(1+rate)**3,2)}}', 'EUR {{number(early+terminal,2)}}', 'EUR {{number(early+terminal/(1+growth)/(1+rate)**2,2)}}']
    explanation: D1 = {{number(d1,3)}}, D2 = {{number(d2,3)}} and the Year 2 terminal value is D3/(r − g) = {{number(terminal,2)}}. Discounted at {{percent(rate,0)}}, they total **EUR {{number(price,2)}}**. The terminal value is discounted two years, not three.
    difficulty: 3

- id: cfa-eq-two-year-holding-value
  variantCount: 50
  parameters: {d1: {min: 1, max: 2, step: 0.1}, d2: {min: 2.1, max: 3, step: 0.1}, sale: {min: 35, max: 90, step: 1}, rate: {min: 0.07, max: 0.12, step: 0.01}}
  derived: {price: d1/(1+rate)+(d2+sale)/(1+rate)**2}
  example: {parameters: {d1: 1.1, d2: 2.5, sale: 58, rate: 0.1}, expected: EUR 51.00}
  questions:
  - stem: "An investor expects year-end dividends of EUR {{number(d1,2)}} and EUR {{number(d2,2)}}, then a sale at EUR {{sale}} just after the second. At a required return of {{percent(rate,0)}}, the share's value is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number(sale/(1+rate)**2,2)}}', 'EUR {{number(price-sale*rate/(1+rate)**3,2)}}', 'EUR {{number((d2+sale)/(1+rate)**2,2)}}']
    explanation: V = {{number(d1,2)}}/{{number(1+rate,2)}} + {{number(d2+sale,2)}}/{{number(1+rate,2)}}² = **EUR {{number(price,2)}}**. Discounting only the sale price leaves out the dividends.
    difficulty: 1

- id: cfa-eq-preferred-value
  variantCount: 50
  parameters: {dividend: {min: 0.6, max: 2, step: 0.05}, rate: {min: 0.05, max: 0.09, step: 0.005}}
  derived: {price: 4*dividend/rate}
  example: {parameters: {dividend: 1.5, rate: 0.08}, expected: EUR 75.00}
  questions:
  - stem: "A perpetual preferred share pays EUR {{number(dividend,2)}} each quarter, starting in three months. The required return is {{percent(rate,1)}} a year, compounded quarterly. Its value is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number(price/4,2)}}', 'EUR {{number(price/(1+rate),2)}}', 'EUR {{number(4*dividend/((1+rate/4)**4-1),2)}}']
    explanation: V = {{number(dividend,2)}} / ({{percent(rate,1)}}/4) = **EUR {{number(price,2)}}**. Dividing a quarterly dividend by the annual rate mixes periods.
    difficulty: 1

- id: cfa-eq-sustainable-growth
  variantCount: 50
  parameters: {roe: {min: 0.08, max: 0.2, step: 0.005}, eps: {min: 4, max: 8, step: 0.5}, dividend: {min: 1, max: 3, step: 0.1}}
  derived: {growth: roe*(1-dividend/eps)}
  example: {parameters: {roe: 0.15, eps: 5, dividend: 2}, expected: 9.00%}
  questions:
  - stem: "A company earns EUR {{number(eps,2)}} per share, pays a dividend of EUR {{number(dividend,2)}} and has a return on equity of {{percent(roe,1)}}. Its sustainable growth rate is closest to:"
    correct: '{{percent(growth,2)}}'
    distractors: ['{{percent(roe-growth,2)}}', '{{percent(roe,2)}}', '{{percent(roe*(1+dividend/eps),2)}}']
    explanation: g = retention × ROE = (1 − {{number(dividend,2)}}/{{number(eps,2)}}) × {{percent(roe,1)}} = **{{percent(growth,2)}}**. Using the payout ratio counts the earnings that leave the company.
    difficulty: 1

- id: cfa-eq-justified-forward-pe
  variantCount: 50
  parameters: {retention: {min: 0.25, max: 0.65, step: 0.05}, growth: {min: 0.02, max: 0.06, step: 0.005}, rate: {min: 0.08, max: 0.12, step: 0.005}}
  derived: {multiple: (1-retention)/(rate-growth)}
  example: {parameters: {retention: 0.4, growth: 0.04, rate: 0.09}, expected: '12.00'}
  questions:
  - stem: "A company retains {{percent(retention,0)}} of earnings and grows {{percent(growth,1)}} a year forever. At a required return of {{percent(rate,1)}}, its justified forward P/E is closest to:"
    correct: '{{number(multiple,2)}}'
    distractors: ['{{number(retention/(rate-growth),2)}}', '{{number(multiple*(1+growth),2)}}', '{{number(1/(rate-growth),2)}}']
    explanation: Forward P/E = payout/(r − g) = {{number(1-retention,2)}} / {{number(rate-growth,3)}} = **{{number(multiple,2)}}**. Multiplying by 1 + g gives the trailing multiple.
    difficulty: 2

- id: cfa-eq-implied-return
  variantCount: 50
  parameters: {dividend: {min: 1.5, max: 3.5, step: 0.1}, price: {min: 35, max: 70, step: 1}, growth: {min: 0.03, max: 0.06, step: 0.005}}
  derived: {impliedReturn: dividend*(1+growth)/price+growth}
  example: {parameters: {dividend: 2, price: 42, growth: 0.05}, expected: 10.00%}
  questions:
  - stem: "A share trades at EUR {{price}} just after an annual dividend of EUR {{number(dividend,2)}}. Dividends will grow {{percent(growth,1)}} a year forever. The implied required return is closest to:"
    correct: '{{percent(impliedReturn,2)}}'
    distractors: ['{{percent(dividend/price+growth,2)}}', '{{percent(impliedReturn-growth,2)}}', '{{percent(dividend/price,2)}}']
    explanation: r = {{number(dividend,2)}} × {{number(1+growth,3)}}/{{price}} + {{percent(growth,1)}} = **{{percent(impliedReturn,2)}}**. The trailing dividend yield omits next year's dividend growth.
    difficulty: 2

- id: cfa-eq-implied-growth
  variantCount: 50
  parameters: {dividend: {min: 1.5, max: 3.5, step: 0.1}, price: {min: 45, max: 80, step: 1}, rate: {min: 0.09, max: 0.12, step: 0.005}}
  derived: {growth: (price*rate-dividend)/(price+dividend)}
  example: {parameters: {dividend: 2, price: 50, rate: 0.1}, expected: 5.77%}
  questions:
  - stem: "A share trades at EUR {{price}} just after an annual dividend of EUR {{number(dividend,2)}}. At a required return of {{percent(rate,1)}}, the constant growth rate implied by the price is closest to:"
    correct: '{{percent(growth,2)}}'
    distractors: ['{{percent(rate-dividend/price,2)}}', '{{percent((price*rate-dividend)/(price-dividend),2)}}', '{{percent(rate+dividend/price,2)}}']
    explanation: Solving P = D0(1 + g)/(r − g) gives g = ({{price}} × {{number(rate,3)}} − {{number(dividend,2)}}) / {{number(price+dividend,2)}} = **{{percent(growth,2)}}**. Subtracting the trailing yield treats the last dividend as the next one.
    difficulty: 3

- id: cfa-eq-ev-to-ebitda
  variantCount: 50
  parameters: {price: {min: 20, max: 60, step: 1}, shares: {min: 15, max: 30, step: 1}, debt: {min: 200, max: 500, step: 10}, cash: {min: 40, max: 120, step: 10}, ebitda: {min: 90, max: 160, step: 5}}
  derived: {ev: price*shares+debt-cash}
  example: {parameters: {price: 40, shares: 20, debt: 300, cash: 100, ebitda: 125}, expected: '8.00'}
  questions:
  - stem: "A company has {{shares}} million shares at EUR {{price}}, debt worth EUR {{debt}} million, cash of EUR {{cash}} million and EBITDA of EUR {{ebitda}} million. Its EV/EBITDA multiple is closest to:"
    correct: '{{number(ev/ebitda,2)}}'
    distractors: ['{{number((ev+cash)/ebitda,2)}}', '{{number((ev+2*cash)/ebitda,2)}}', '{{number(price*shares/ebitda,2)}}']
    explanation: ({{shares}} × {{price}} + {{debt}} − {{cash}}) / {{ebitda}} = **{{number(ev/ebitda,2)}}**. A buyer acquires the cash, so failing to subtract it overstates enterprise value.
    difficulty: 1

- id: cfa-eq-price-from-ev-multiple
  variantCount: 50
  parameters: {multiple: {min: 7, max: 12, step: 0.5}, ebitda: {min: 90, max: 200, step: 5}, debt: {min: 200, max: 400, step: 10}, cash: {min: 30, max: 100, step: 10}, shares: {min: 15, max: 40, step: 1}}
  derived: {ev: multiple*ebitda, price: (ev-debt+cash)/shares}
  example: {parameters: {multiple: 8, ebitda: 100, debt: 250, cash: 50, shares: 20}, expected: EUR 30.00}
  questions:
  - stem: "Peers trade at {{number(multiple,1)}} times EBITDA. Calvora SA has EBITDA of EUR {{ebitda}} million, debt of EUR {{debt}} million, cash of EUR {{cash}} million and {{shares}} million shares. At the peer EV multiple, its value per share is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number(ev/shares,2)}}', 'EUR {{number((ev-debt)/shares,2)}}', 'EUR {{number((ev-debt-cash)/shares,2)}}']
    explanation: ({{number(multiple,1)}} × {{ebitda}} − {{debt}} + {{cash}}) / {{shares}} = **EUR {{number(price,2)}}**. Dividing enterprise value by the shares gives shareholders the lenders' claim too.
    difficulty: 2

- id: cfa-eq-price-to-book
  variantCount: 50
  parameters: {price: {min: 25, max: 80, step: 1}, shares: {min: 12, max: 30, step: 1}, equity: {min: 400, max: 700, step: 10}, preferred: {min: 50, max: 120, step: 10}}
  derived: {ratio: price*shares/(equity-preferred)}
  example: {parameters: {price: 40, shares: 20, equity: 500, preferred: 100}, expected: '2.00'}
  questions:
  - stem: "Total shareholders' equity of EUR {{equity}} million includes EUR {{preferred}} million of preferred shares. The {{shares}} million common shares trade at EUR {{price}}. The price-to-book ratio is closest to:"
    correct: '{{number(ratio,2)}}'
    distractors: ['{{number(price*shares/equity,2)}}', '{{number(price*shares/(equity+preferred),2)}}', '{{number(1/ratio,2)}}']
    explanation: P/B = {{price}} × {{shares}} / ({{equity}} − {{preferred}}) = **{{number(ratio,2)}}**. Total equity includes a preferred claim that common shareholders do not own.
    difficulty: 2

- id: cfa-eq-asset-based-value
  variantCount: 50
  parameters: {assets: {min: 600, max: 950, step: 10}, property: {min: 150, max: 350, step: 10}, uplift: {min: 0.15, max: 0.5, step: 0.05}, liabilities: {min: 250, max: 450, step: 10}, shares: {min: 10, max: 25, step: 1}}
  derived: {price: (assets+property*uplift-liabilities)/shares}
  example: {parameters: {assets: 800, property: 200, uplift: 0.25, liabilities: 350, shares: 20}, expected: EUR 25.00}
  questions:
  - stem: "Book assets of EUR {{assets}} million include property of EUR {{property}} million that is worth {{percent(uplift,0)}} more than book. Other assets and the liabilities of EUR {{liabilities}} million are at market value. With {{shares}} million shares and no tax, the asset-based value per share is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number((assets-liabilities)/shares,2)}}', 'EUR {{number((assets*(1+uplift)-liabilities)/shares,2)}}', 'EUR {{number(price+liabilities/shares,2)}}']
    explanation: ({{assets}} + {{property}} × {{percent(uplift,0)}} − {{liabilities}}) / {{shares}} = **EUR {{number(price,2)}}**. Book value per share ignores the property's market value.
    difficulty: 1

- id: cfa-eq-margin-call-price
  variantCount: 50
  parameters: {price: {min: 20, max: 120, step: 1}, initial: {values: [0.4, 0.45, 0.55, 0.6]}, maintenance: {values: [0.2, 0.25, 0.3]}}
  derived: {trigger: price*(1-initial)/(1-maintenance)}
  example: {parameters: {price: 50, initial: 0.4, maintenance: 0.25}, expected: EUR 40.00}
  questions:
  - stem: "A share is bought at EUR {{price}} with an initial margin of {{percent(initial,0)}}. The maintenance margin is {{percent(maintenance,0)}}. Ignoring interest, a margin call occurs below a price closest to:"
    correct: EUR {{number(trigger,2)}}
    distractors: ['EUR {{number(price*initial/(1-maintenance),2)}}', 'EUR {{number(price*(1-initial),2)}}', 'EUR {{number(price*(1-initial+maintenance),2)}}']
    explanation: The loan is {{number(price*(1-initial),2)}} per share, and {{number(price*(1-initial),2)}} / {{number(1-maintenance,2)}} = **EUR {{number(trigger,2)}}**. The numerator is the amount borrowed, not the investor's own equity.
    difficulty: 2

- id: cfa-eq-margin-return
  variantCount: 50
  parameters: {price: {min: 40, max: 80, step: 2}, gain: {min: 6, max: 16, step: 1}, initial: {values: [0.4, 0.5, 0.6]}, rate: {min: 0.03, max: 0.07, step: 0.01}}
  derived: {equity: price*initial, interest: (price-equity)*rate, marginReturn: (gain-interest)/equity}
  example: {parameters: {price: 50, gain: 10, initial: 0.4, rate: 0.05}, expected: 42.5%}
  questions:
  - stem: "An investor buys a share at EUR {{price}} with {{percent(initial,0)}} equity, borrowing the rest at {{percent(rate,0)}}, and sells a year later at EUR {{price+gain}}. With no dividends or commissions, the return on equity is closest to:"
    correct: '{{percent(marginReturn,1)}}'
    distractors: ['{{percent(gain/equity,1)}}', '{{percent(gain/price,1)}}', '{{percent((gain-price*rate)/equity,1)}}']
    explanation: (Gain {{gain}} − interest {{number(interest,3)}}) / equity {{number(equity,2)}} = **{{percent(marginReturn,1)}}**. Multiplying the price return by the leverage ratio forgets the interest.
    difficulty: 2

- id: cfa-eq-short-sale-profit
  variantCount: 50
  parameters: {shares: {min: 200, max: 2000, step: 100}, price: {min: 40, max: 90, step: 1}, fall: {min: 4, max: 14, step: 1}, dividend: {min: 0.5, max: 2, step: 0.1}, fee: {min: 20, max: 80, step: 10}}
  derived: {profit: shares*(fall-dividend)-fee}
  example: {parameters: {shares: 500, price: 60, fall: 8, dividend: 1, fee: 50}, expected: 'EUR 3,450'}
  questions:
  - stem: "A trader sells {{number(shares,0)}} shares short at EUR {{price}} and covers at EUR {{price-fall}}. Meanwhile the share pays a dividend of EUR {{number(dividend,2)}}. Fees total EUR {{fee}}. The profit is closest to:"
    correct: EUR {{number(profit,0)}}
    distractors: ['EUR {{number(shares*(fall+dividend)-fee,0)}}', 'EUR {{number(shares*fall-fee,0)}}', 'EUR {{number(profit+fee,0)}}']
    explanation: "{{number(shares,0)}} × ({{fall}} − {{number(dividend,2)}}) − {{fee}} = **EUR {{number(profit,0)}}**. The short seller owes the dividend to the lender, so adding it has the wrong sign."
    difficulty: 2

- id: cfa-eq-price-weighted-return
  variantCount: 50
  parameters: {priceA: {min: 15, max: 30, step: 1}, priceB: {min: 40, max: 60, step: 2}, priceC: {min: 90, max: 140, step: 5}, gainA: {min: 4, max: 9, step: 1}, gainC: {min: 3, max: 10, step: 1}}
  derived: {priceWeightedReturn: (gainA+gainC)/(priceA+priceB+priceC)}
  example: {parameters: {priceA: 20, priceB: 50, priceC: 130, gainA: 5, gainC: 5}, expected: 5.00%}
  questions:
  - stem: "The three shares in a price-weighted index move from EUR {{priceA}}, {{priceB}} and {{priceC}} to EUR {{priceA+gainA}}, {{priceB}} and {{priceC+gainC}}, with no splits. The index price return is closest to:"
    correct: '{{percent(priceWeightedReturn,2)}}'
    distractors: ['{{percent((gainA/priceA+gainC/priceC)/3,2)}}', '{{percent(priceWeightedReturn/(1+priceWeightedReturn),2)}}', '{{percent(priceWeightedReturn/3,2)}}']
    explanation: Return = {{priceA+priceB+priceC+gainA+gainC}} / {{priceA+priceB+priceC}} − 1 = **{{percent(priceWeightedReturn,2)}}**. Averaging the three returns describes an equal-weighted index.
    difficulty: 1

- id: cfa-eq-index-divisor
  variantCount: 50
  parameters: {priceA: {min: 15, max: 35, step: 1}, priceB: {min: 40, max: 70, step: 1}, priceC: {min: 90, max: 180, step: 6}}
  derived: {level: (priceA+priceB+priceC)/3, divisor: (priceA+priceB+priceC/2)/level}
  example: {parameters: {priceA: 30, priceB: 60, priceC: 90}, expected: '2.250'}
  questions:
  - stem: "A price-weighted index of shares at EUR {{priceA}}, {{priceB}} and {{priceC}} has a divisor of 3. The highest-priced share splits two-for-one. The new divisor is closest to:"
    correct: '{{number(divisor,3)}}'
    distractors: ['{{number(3,3)}}', '{{number(9/divisor,3)}}', '{{number((priceA/2+priceB+priceC)/level,3)}}']
    explanation: The index must stay at {{number(level,3)}}, so the divisor is ({{priceA}} + {{priceB}} + {{priceC/2}}) / {{number(level,3)}} = **{{number(divisor,3)}}**. Keeping a divisor of 3 would show a fall although no investor lost anything.
    difficulty: 2

- id: cfa-eq-cap-weighted-return
  variantCount: 50
  parameters: {capA: {min: 50, max: 90, step: 5}, capB: {min: 10, max: 35, step: 5}, returnA: {min: 0.02, max: 0.08, step: 0.01}, returnB: {min: 0.12, max: 0.25, step: 0.01}}
  derived: {capWeightedReturn: (capA*returnA+capB*returnB)/(capA+capB)}
  example: {parameters: {capA: 75, capB: 25, returnA: 0.04, returnB: 0.2}, expected: 8.00%}
  questions:
  - stem: "A capitalization-weighted index holds two shares with opening market values of EUR {{capA}} billion and EUR {{capB}} billion. Their prices rise {{percent(returnA,0)}} and {{percent(returnB,0)}}, respectively. The index price return is closest to:"
    correct: '{{percent(capWeightedReturn,2)}}'
    distractors: ['{{percent((returnA+returnB)/2,2)}}', '{{percent(returnA+returnB-capWeightedReturn,2)}}', '{{percent((capA*(1+returnA)*returnA+capB*(1+returnB)*returnB)/((capA+capB)*(1+capWeightedReturn)),2)}}']
    explanation: ({{capA}} × {{percent(returnA,0)}} + {{capB}} × {{percent(returnB,0)}}) / {{capA+capB}} = **{{percent(capWeightedReturn,2)}}**. Closing weights overstate the return because they already reflect the winner's rise.
    difficulty: 1

- id: cfa-eq-equal-weighted-total-return
  variantCount: 50
  parameters: {priceA: {min: 20, max: 40, step: 2}, priceB: {min: 70, max: 120, step: 5}, gainA: {min: 3, max: 8, step: 1}, gainB: {min: 2, max: 7, step: 1}, dividend: {min: 1, max: 4, step: 0.5}}
  derived: {equalWeightedTotalReturn: (gainA/priceA+(gainB+dividend)/priceB)/2}
  constraints: ['abs(equalWeightedTotalReturn-(gainA+gainB+dividend)/(priceA+priceB)) > 0.002']
  example: {parameters: {priceA: 20, priceB: 100, gainA: 4, gainB: 4, dividend: 2}, expected: 13.00%}
  questions:
  - stem: "An equal-weighted index holds two shares. One rises from EUR {{priceA}} to EUR {{priceA+gainA}} and pays nothing; the other rises from EUR {{priceB}} to EUR {{priceB+gainB}} and pays EUR {{number(dividend,2)}} at period-end. The index total return is closest to:"
    correct: '{{percent(equalWeightedTotalReturn,2)}}'
    distractors: ['{{percent((gainA/priceA+gainB/priceB)/2,2)}}', '{{percent((gainA+gainB+dividend)/(priceA+priceB),2)}}', '{{percent((gainA+gainB)/(priceA+priceB),2)}}']
    explanation: ({{gainA}}/{{priceA}} + {{number(gainB+dividend,2)}}/{{priceB}}) / 2 = **{{percent(equalWeightedTotalReturn,2)}}**. Omitting the dividend gives the price return.
    difficulty: 2

- id: cfa-eq-float-adjusted-weight
  variantCount: 50
  parameters: {cap: {min: 20, max: 80, step: 2}, held: {min: 0.2, max: 0.45, step: 0.05}, others: {min: 300, max: 600, step: 10}}
  derived: {free: cap*(1-held), weight: free/(free+others)}
  example: {parameters: {cap: 50, held: 0.2, others: 360}, expected: 10.00%}
  questions:
  - stem: "A company has a market capitalization of EUR {{cap}} billion, of which a controlling family holds {{percent(held,0)}}. The other members of a float-adjusted index have a total free float of EUR {{others}} billion. The company's weight is closest to:"
    correct: '{{percent(weight,2)}}'
    distractors: ['{{percent(cap/(cap+others),2)}}', '{{percent(free/others,2)}}', '{{percent(cap*held/(cap*held+others),2)}}']
    explanation: Free float is {{number(free,1)}}, so the weight is {{number(free,1)}} / {{number(free+others,1)}} = **{{percent(weight,2)}}**. Full capitalization includes shares that the public cannot buy.
    difficulty: 2

- id: cfa-eq-index-level
  variantCount: 50
  parameters: {level: {min: 1000, max: 5000, step: 50}, rise: {min: 0.08, max: 0.2, step: 0.01}, fall: {min: 0.04, max: 0.12, step: 0.01}, income: {min: 0.02, max: 0.04, step: 0.01}}
  derived: {indexLevel: level*(1+rise+income)*(1-fall+income)}
  example: {parameters: {level: 1000, rise: 0.08, fall: 0.07, income: 0.02}, expected: '1,045.0'}
  questions:
  - stem: "A total return index starts at {{number(level,0)}}. Its price return is {{percent(rise,0)}} in Year 1 and −{{percent(fall,0)}} in Year 2. Each year-end, dividends equal {{percent(income,0)}} of that year's opening value. Its level after two years is closest to:"
    correct: '{{number(indexLevel,1)}}'
    distractors: ['{{number(level*(1+rise)*(1-fall),1)}}', '{{number(level*(1+rise-fall+2*income),1)}}', '{{number(level*(1+rise+income)*(1-fall),1)}}']
    explanation: "{{number(level,0)}} × {{number(1+rise+income,2)}} × {{number(1-fall+income,2)}} = **{{number(indexLevel,1)}}**. Returns are linked by multiplying; adding them ignores compounding."
    difficulty: 2

- id: cfa-eq-order-book-price
  variantCount: 50
  parameters: {ask: {min: 20, max: 80, step: 0.1}, tick: {values: [0.1, 0.15, 0.2]}, top: {min: 400, max: 600, step: 100}, second: {min: 100, max: 300, step: 100}}
  derived: {rest: 1000-top-second, orderBookPrice: ask+tick*(second+3*rest)/1000}
  example: {parameters: {ask: 50, tick: 0.1, top: 500, second: 300}, expected: EUR 50.090}
  questions:
  - stem: "An order book offers {{top}} shares at EUR {{number(ask,2)}}, {{second}} at EUR {{number(ask+tick,2)}} and 900 at EUR {{number(ask+3*tick,2)}}. The average price paid by a market order to buy 1,000 shares is closest to:"
    correct: EUR {{number(orderBookPrice,3)}}
    distractors: ['EUR {{number(ask,3)}}', 'EUR {{number(ask+3*tick,3)}}', 'EUR {{number(ask+tick*(second+2700)/(top+second+900),3)}}']
    explanation: ({{top}} × {{number(ask,2)}} + {{second}} × {{number(ask+tick,2)}} + {{rest}} × {{number(ask+3*tick,2)}}) / 1,000 = **EUR {{number(orderBookPrice,3)}}**. Averaging the whole book includes shares that the order never buys.
    difficulty: 2

- id: cfa-eq-foreign-share-return
  variantCount: 50
  parameters: {local: {min: 0.12, max: 0.28, step: 0.01}, currency: {min: 0.03, max: 0.1, step: 0.005}}
  derived: {foreignShareReturn: (1+local)*(1-currency)-1}
  example: {parameters: {local: 0.2, currency: 0.05}, expected: 14.00%}
  questions:
  - stem: "A French investor's unhedged Japanese share returns {{percent(local,0)}} in yen, while the yen loses {{percent(currency,1)}} of its value in euros. The return in euros is closest to:"
    correct: '{{percent(foreignShareReturn,2)}}'
    distractors: ['{{percent(local-currency,2)}}', '{{percent((1+local)*(1+currency)-1,2)}}', '{{percent(local*(1-currency),2)}}']
    explanation: "{{number(1+local,2)}} × {{number(1-currency,3)}} − 1 = **{{percent(foreignShareReturn,2)}}**. Simple subtraction misses the currency loss on the gain itself."
    difficulty: 1

- id: cfa-eq-return-on-common-equity
  variantCount: 50
  parameters: {income: {min: 60, max: 140, step: 1}, preferred: {min: 4, max: 12, step: 1}, opening: {min: 450, max: 600, step: 10}, closing: {min: 640, max: 760, step: 10}}
  derived: {average: (opening+closing)/2, roe: (income-preferred)/average}
  example: {parameters: {income: 100, preferred: 10, opening: 500, closing: 700}, expected: 15.00%}
  questions:
  - stem: "In EUR millions, net income is {{income}}, preferred dividends are {{preferred}} and common equity rose from {{opening}} to {{closing}}. The return on average common equity is closest to:"
    correct: '{{percent(roe,2)}}'
    distractors: ['{{percent(income/average,2)}}', '{{percent((income-preferred)/closing,2)}}', '{{percent((income-preferred)/opening,2)}}']
    explanation: ({{income}} − {{preferred}}) / {{average}} = **{{percent(roe,2)}}**. Total net income includes dividends that belong to preferred shareholders.
    difficulty: 1

- id: cfa-eq-fcfe-value
  variantCount: 50
  parameters: {fcfe: {min: 40, max: 120, step: 2}, growth: {min: 0.02, max: 0.04, step: 0.005}, rate: {min: 0.09, max: 0.12, step: 0.005}, shares: {min: 15, max: 40, step: 1}, debt: {min: 100, max: 250, step: 10}}
  derived: {price: fcfe/(rate-growth)/shares}
  example: {parameters: {fcfe: 70, growth: 0.03, rate: 0.1, shares: 20, debt: 200}, expected: EUR 50.00}
  questions:
  - stem: "Next year's FCFE is EUR {{fcfe}} million, growing {{percent(growth,1)}} a year forever. The cost of equity is {{percent(rate,1)}}, WACC is 8% and debt is EUR {{debt}} million. With {{shares}} million shares, the value per share is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number(price-debt/shares,2)}}', 'EUR {{number(fcfe/(0.08-growth)/shares,2)}}', 'EUR {{number(price*(1+growth),2)}}']
    explanation: "{{fcfe}} / ({{number(rate,3)}} − {{number(growth,3)}}) / {{shares}} = **EUR {{number(price,2)}}**. FCFE is already after payments to lenders, so subtracting debt counts it twice."
    difficulty: 2

- id: cfa-eq-ex-rights-price
  variantCount: 50
  parameters: {price: {min: 30, max: 80, step: 1}, discount: {min: 5, max: 14, step: 1}, held: {min: 3, max: 6, step: 1}}
  derived: {exRightsPrice: (held*price+price-discount)/(held+1)}
  example: {parameters: {price: 50, discount: 10, held: 4}, expected: EUR 48.00}
  questions:
  - stem: "A share trades at EUR {{price}} with rights attached. Holders may buy one new share at EUR {{price-discount}} for every {{held}} held. If all rights are exercised, the theoretical ex-rights price is closest to:"
    correct: EUR {{number(exRightsPrice,2)}}
    distractors: ['EUR {{number(price-discount/2,2)}}', 'EUR {{number(price-discount/held,2)}}', 'EUR {{number(held*price/(held+1),2)}}']
    explanation: ({{held}} × {{price}} + {{price-discount}}) / {{held+1}} = **EUR {{number(exRightsPrice,2)}}**. A simple average of the two prices ignores that old shares outnumber new ones.
    difficulty: 2

- id: cfa-eq-top-down-revenue
  variantCount: 50
  parameters: {market: {min: 2000, max: 9000, step: 100}, growth: {min: 0.03, max: 0.08, step: 0.01}, share: {min: 0.08, max: 0.2, step: 0.01}, gain: {values: [0.01, 0.015, 0.02]}}
  derived: {revenue: market*(1+growth)*(share+gain)}
  example: {parameters: {market: 5000, growth: 0.04, share: 0.09, gain: 0.01}, expected: EUR 520 million}
  questions:
  - stem: "Industry sales of EUR {{number(market,0)}} million are forecast to grow {{percent(growth,0)}}. A company's {{percent(share,0)}} market share is forecast to rise by {{number(gain*100,1)}} percentage points. Its forecast revenue is closest to:"
    correct: EUR {{number(revenue,0)}} million
    distractors: ['EUR {{number(market*(1+growth)*share*(1+gain),0)}} million', 'EUR {{number(market*(share+gain),0)}} million', 'EUR {{number(market*share*(1+growth),0)}} million']
    explanation: "{{number(market,0)}} × {{number(1+growth,2)}} × {{percent(share+gain,1)}} = **EUR {{number(revenue,0)}} million**. Percentage points are added to the share, not applied as a growth rate."
    difficulty: 1

- id: cfa-eq-deferred-dividend
  variantCount: 50
  parameters: {dividend: {min: 1, max: 4, step: 0.1}, start: {min: 3, max: 7, step: 1}, growth: {min: 0.02, max: 0.05, step: 0.01}, rate: {min: 0.09, max: 0.13, step: 0.01}}
  derived: {terminal: dividend/(rate-growth), price: terminal/(1+rate)**(start-1)}
  example: {parameters: {dividend: 2, start: 3, growth: 0.05, rate: 0.1}, expected: EUR 33.06}
  questions:
  - stem: "A company will pay its first dividend, EUR {{number(dividend,2)}}, at the end of Year {{start}}. Dividends then grow {{percent(growth,0)}} a year forever. At a required return of {{percent(rate,0)}}, the share's value today is closest to:"
    correct: EUR {{number(price,2)}}
    distractors: ['EUR {{number(price/(1+rate),2)}}', 'EUR {{number(terminal,2)}}', 'EUR {{number(terminal*(1+growth)/(1+rate)**start,2)}}']
    explanation: The value at Year {{start-1}} is {{number(dividend,2)}}/{{number(rate-growth,2)}} = {{number(terminal,2)}}; divided by {{number(1+rate,2)}}^{{start-1}} it gives **EUR {{number(price,2)}}**. Discounting {{start}} years misdates the Gordon value, which falls one year before the first dividend.
    difficulty: 3
