exam: CFA
part: fixedIncome
templates:
- id: cfa-fi-annual-bond-price
  variantCount: 50
  parameters: {coupon: {min: 2, max: 5, step: 0.25}, ytm: {min: 0.055, max: 0.08, step: 0.005}, years: {min: 3, max: 10, step: 1}}
  derived: {factor: (1+ytm)**(-years), coupons: coupon*(1-factor)/ytm, price: coupons+100*factor}
  example: {parameters: {coupon: 4, ytm: 0.06, years: 3}, expected: '94.65'}
  questions:
  - stem: "A bond with exactly {{years}} years to maturity pays a {{number(coupon,2)}}% annual coupon and yields {{percent(ytm,1)}}. Its price per 100 of par is closest to:"
    correct: '{{number(price,2)}}'
    distractors: ['{{number(price+coupons*ytm,2)}}', '{{number(100*factor,2)}}', '{{number((100+coupon*years)*factor,2)}}']
    explanation: At {{percent(ytm,1)}}, the coupons are worth {{number(coupons,3)}} and the principal {{number(100*factor,3)}}, for a price of **{{number(price,2)}}**. Discounting the coupons as if paid at the start of each year overstates it.
    difficulty: 1

- id: cfa-fi-semiannual-bond-price
  variantCount: 50
  parameters: {coupon: {min: 6, max: 9, step: 0.25}, ytm: {min: 0.03, max: 0.05, step: 0.005}, years: {min: 2, max: 10, step: 1}}
  derived: {factor: (1+ytm/2)**(-2*years), price: coupon*(1-factor)/ytm+100*factor}
  example: {parameters: {coupon: 6, ytm: 0.04, years: 2}, expected: '103.81'}
  questions:
  - stem: "A bond with {{years}} years to maturity has a coupon rate of {{number(coupon,2)}}%, paid semiannually, and yields {{percent(ytm,1)}} on a semiannual bond basis. Its price per 100 of par is closest to:"
    correct: '{{number(price,2)}}'
    distractors: ['{{number(100+(coupon/ytm-100)*(1-(1+ytm)**(-years)),2)}}', '{{number(100+(coupon/ytm-100)*(1-(1+ytm/2)**(-years)),2)}}', '{{number(price+coupon*(1-factor)/ytm,2)}}']
    explanation: Discount {{2*years}} coupons of {{number(coupon/2,3)}} and the principal at {{percent(ytm/2,2)}} per period to get **{{number(price,2)}}**. Annual inputs ignore that half of each year's coupon arrives six months earlier.
    difficulty: 2

- id: cfa-fi-zero-coupon-yield
  variantCount: 50
  parameters: {price: {min: 55, max: 82, step: 0.5}, years: {min: 5, max: 10, step: 1}}
  derived: {zeroCouponYield: 2*((100/price)**(1/(2*years))-1)}
  constraints: [zeroCouponYield > 0.035]
  example: {parameters: {price: 80, years: 5}, expected: 4.51%}
  questions:
  - stem: "A zero-coupon bond with {{years}} years to maturity trades at {{number(price,2)}} per 100 of par. Its annual yield on a semiannual bond basis is closest to:"
    correct: '{{percent(zeroCouponYield,2)}}'
    distractors: ['{{percent((100/price)**(1/years)-1,2)}}', '{{percent(zeroCouponYield/2,2)}}', '{{percent((100/price-1)/years,2)}}']
    explanation: 2 × [(100/{{number(price,2)}})^(1/{{2*years}}) − 1] = **{{percent(zeroCouponYield,2)}}**. Using {{years}} annual periods gives the effective annual yield instead.
    difficulty: 2

- id: cfa-fi-accrued-interest
  variantCount: 50
  parameters: {par: {min: 100000, max: 900000, step: 50000}, coupon: {min: 0.02, max: 0.07, step: 0.0025}, days: {min: 20, max: 160, step: 1}}
  derived: {accrued: par*coupon*days/360}
  example: {parameters: {par: 200000, coupon: 0.06, days: 60}, expected: 'EUR 2,000'}
  questions:
  - stem: "A bond with par of EUR {{number(par,0)}} has a {{percent(coupon,2)}} coupon rate, paid semiannually. On a 30/360 basis, it settles {{days}} days after the last coupon. Accrued interest is closest to:"
    correct: EUR {{number(accrued,0)}}
    distractors: ['EUR {{number(2*accrued,0)}}', 'EUR {{number(par*coupon/2-accrued,0)}}', 'EUR {{number(par*coupon/2,0)}}']
    explanation: "{{number(par*coupon/2,2)}} × {{days}}/180 = **EUR {{number(accrued,0)}}**. Applying the fraction of the half-year to the annual coupon doubles the amount."
    difficulty: 1

- id: cfa-fi-flat-price
  variantCount: 50
  parameters: {coupon: {min: 3, max: 7, step: 0.5}, ytm: {min: 0.03, max: 0.07, step: 0.005}, years: {min: 3, max: 8, step: 1}, days: {min: 60, max: 300, step: 30}}
  derived: {opening: 100+(coupon/ytm-100)*(1-(1+ytm)**(-years)), full: opening*(1+ytm)**(days/360), accrued: coupon*days/360}
  example: {parameters: {coupon: 6, ytm: 0.06, years: 5, days: 180}, expected: '99.96'}
  questions:
  - stem: "A {{number(coupon,1)}}% annual-pay bond has {{years}} coupons left and yields {{percent(ytm,1)}}. On a 30/360 basis, it settles {{days}} days after the last coupon. Its flat price per 100 of par is closest to:"
    correct: '{{number(full-accrued,2)}}'
    distractors: ['{{number(full,2)}}', '{{number(full+accrued,2)}}', '{{number(opening-accrued,2)}}']
    explanation: At the last coupon date the value is {{number(opening,3)}}. The full price is that × {{number(1+ytm,3)}}^({{days}}/360) = {{number(full,3)}}. Less accrued interest of {{number(accrued,3)}}, the flat price is **{{number(full-accrued,2)}}**. The full price is what the buyer pays, not the quote.
    difficulty: 3

- id: cfa-fi-current-yield
  variantCount: 50
  parameters: {coupon: {min: 3, max: 7, step: 0.25}, price: {min: 85, max: 96, step: 0.25}, years: {min: 4, max: 10, step: 1}}
  derived: {currentYield: coupon/price}
  example: {parameters: {coupon: 4.5, price: 90, years: 5}, expected: 5.00%}
  questions:
  - stem: "A bond with {{years}} years to maturity and a coupon rate of {{number(coupon,2)}}%, paid semiannually, has a flat price of {{number(price,2)}}. Its current yield is closest to:"
    correct: '{{percent(currentYield,2)}}'
    distractors: ['{{percent(coupon/100,2)}}', '{{percent(currentYield/2,2)}}', '{{percent((coupon+(100-price)/years)/price,2)}}']
    explanation: Current yield = {{number(coupon,2)}} / {{number(price,2)}} = **{{percent(currentYield,2)}}**. Adding the yearly amortization of the discount gives the simple yield.
    difficulty: 1

- id: cfa-fi-periodicity-conversion
  variantCount: 50
  parameters: {rate: {min: 0.05, max: 0.12, step: 0.0005}}
  derived: {quarterlyYield: 4*(sqrt(1+rate/2)-1)}
  example: {parameters: {rate: 0.08}, expected: 7.922%}
  questions:
  - stem: "A bond yields {{percent(rate,2)}} on a semiannual bond basis. The equivalent annual yield with quarterly compounding is closest to:"
    correct: '{{percent(quarterlyYield,3)}}'
    distractors: ['{{percent((1+rate/2)**2-1,3)}}', '{{percent((1+rate/4)**4-1,3)}}', '{{percent(2*((1+rate/4)**2-1),3)}}']
    explanation: 4 × [(1 + {{percent(rate,2)}}/2)^(1/2) − 1] = **{{percent(quarterlyYield,3)}}**. More frequent compounding needs a lower stated rate; converting in the opposite direction gives a higher one.
    difficulty: 2

- id: cfa-fi-matrix-pricing
  variantCount: 50
  parameters: {shortYield: {min: 2.5, max: 4.5, step: 0.05}, gap: {min: 0.5, max: 1.5, step: 0.05}, years: {values: [4, 5, 6, 7]}}
  derived: {interpolatedYield: shortYield+gap*(years-3)/5}
  example: {parameters: {shortYield: 3, gap: 1, years: 5}, expected: 3.40%}
  questions:
  - stem: "Comparable 3-year and 8-year bonds yield {{number(shortYield,2)}}% and {{number(shortYield+gap,2)}}%. By linear interpolation, the yield of an illiquid {{years}}-year bond is closest to:"
    correct: '{{number(interpolatedYield,2)}}%'
    distractors: ['{{number(shortYield+gap/2,2)}}%', '{{number(shortYield+gap*(8-years)/5,2)}}%', '{{number(shortYield+gap*years/8,2)}}%']
    explanation: "{{number(shortYield,2)}}% + ({{years-3}}/5) × {{number(gap,2)}}% = **{{number(interpolatedYield,2)}}%**. A simple average would fit only a 5.5-year bond."
    difficulty: 1

- id: cfa-fi-discount-instrument-price
  variantCount: 50
  parameters: {rate: {min: 0.02, max: 0.06, step: 0.001}, days: {min: 60, max: 270, step: 30}}
  derived: {price: 1000000*(1-rate*days/360)}
  example: {parameters: {rate: 0.04, days: 90}, expected: 'USD 990,000'}
  questions:
  - stem: "Commercial paper with a face value of USD 1,000,000 and {{days}} days to maturity is quoted at a discount rate of {{percent(rate,1)}} for a 360-day year. Its price is closest to:"
    correct: USD {{number(price,0)}}
    distractors: ['USD {{number(1000000/(1+rate*days/360),0)}}', 'USD {{number(1000000*(1-rate*days/365),0)}}', 'USD {{number(1000000*(1-rate),0)}}']
    explanation: Price = 1,000,000 × (1 − {{percent(rate,1)}} × {{days}}/360) = **USD {{number(price,0)}}**. Dividing by one plus the rate treats the quote as an add-on rate.
    difficulty: 1

- id: cfa-fi-bond-equivalent-yield
  variantCount: 50
  parameters: {rate: {min: 0.03, max: 0.06, step: 0.001}, days: {min: 60, max: 270, step: 30}}
  derived: {price: 100*(1-rate*days/360), bondEquivalentYield: (100/price-1)*365/days}
  example: {parameters: {rate: 0.04, days: 90}, expected: 4.097%}
  questions:
  - stem: "A {{days}}-day bill is quoted at a discount rate of {{percent(rate,1)}} for a 360-day year. Its bond equivalent yield, an add-on rate for a 365-day year, is closest to:"
    correct: '{{percent(bondEquivalentYield,3)}}'
    distractors: ['{{percent(rate*365/360,3)}}', '{{percent(bondEquivalentYield*360/365,3)}}', '{{percent(rate,3)}}']
    explanation: The price is {{number(price,4)}}, so the yield is ({{number(100-price,4)}}/{{number(price,4)}}) × 365/{{days}} = **{{percent(bondEquivalentYield,3)}}**. Changing only the day count still measures the return on face value rather than price.
    difficulty: 2

- id: cfa-fi-implied-forward-rate
  variantCount: 50
  parameters: {years: {min: 2, max: 4, step: 1}, shortRate: {min: 0.02, max: 0.04, step: 0.001}, gap: {min: 0.004, max: 0.012, step: 0.001}}
  derived: {longRate: shortRate+gap, growth: (1+longRate)**(years+2)/(1+shortRate)**years, impliedForwardRate: sqrt(growth)-1}
  example: {parameters: {years: 2, shortRate: 0.03, gap: 0.01}, expected: 5.01%}
  questions:
  - stem: "The {{years}}-year and {{years+2}}-year spot rates are {{percent(shortRate,1)}} and {{percent(longRate,1)}}, compounded annually. The annual two-year forward rate starting in {{years}} years is closest to:"
    correct: '{{percent(impliedForwardRate,2)}}'
    distractors: ['{{percent(growth-1,2)}}', '{{percent(growth**(1/(years+2))-1,2)}}', '{{percent(shortRate+gap/2,2)}}']
    explanation: ({{number(1+longRate,3)}}^{{years+2}} / {{number(1+shortRate,3)}}^{{years}})^(1/2) − 1 = **{{percent(impliedForwardRate,2)}}**. Without the square root, the result is the return over both years.
    difficulty: 2

- id: cfa-fi-spot-from-forwards
  variantCount: 50
  parameters: {f0: {min: 0.01, max: 0.025, step: 0.001}, f1: {min: 0.03, max: 0.04, step: 0.001}, f2: {min: 0.042, max: 0.06, step: 0.001}}
  derived: {growth: (1+f0)*(1+f1)*(1+f2), spotRate: growth**(1/3)-1}
  example: {parameters: {f0: 0.02, f1: 0.03, f2: 0.05}, expected: 3.33%}
  questions:
  - stem: "The one-year spot rate is {{percent(f0,1)}}. The one-year forward rates starting in one and two years are {{percent(f1,1)}} and {{percent(f2,1)}}. With annual compounding, the three-year spot rate is closest to:"
    correct: '{{percent(spotRate,2)}}'
    distractors: ['{{percent(growth-1,2)}}', '{{percent(sqrt((1+f1)*(1+f2))-1,2)}}', '{{percent((growth-1)/3,2)}}']
    explanation: ({{number(1+f0,3)}} × {{number(1+f1,3)}} × {{number(1+f2,3)}})^(1/3) − 1 = **{{percent(spotRate,2)}}**. Dividing the cumulative return by 3 ignores compounding.
    difficulty: 2

- id: cfa-fi-price-from-spot-rates
  variantCount: 50
  parameters: {coupon: {min: 3, max: 8, step: 0.25}, s1: {min: 0.01, max: 0.025, step: 0.005}, s2: {min: 0.03, max: 0.04, step: 0.005}, s3: {min: 0.045, max: 0.06, step: 0.005}}
  derived: {price: coupon/(1+s1)+coupon/(1+s2)**2+(100+coupon)/(1+s3)**3, average: (s1+s2+s3)/3}
  example: {parameters: {coupon: 5, s1: 0.02, s2: 0.03, s3: 0.05}, expected: '100.32'}
  questions:
  - stem: "The one-, two- and three-year spot rates are {{percent(s1,1)}}, {{percent(s2,1)}} and {{percent(s3,1)}}, compounded annually. The price per 100 of a three-year bond with an annual coupon of {{number(coupon,2)}}% is closest to:"
    correct: '{{number(price,2)}}'
    distractors: ['{{number(100+(coupon/s3-100)*(1-(1+s3)**(-3)),2)}}', '{{number(100+(coupon/average-100)*(1-(1+average)**(-3)),2)}}', '{{number(coupon/(1+s1)+coupon/(1+s2)+(100+coupon)/(1+s3),2)}}']
    explanation: "{{number(coupon,2)}}/{{number(1+s1,3)}} + {{number(coupon,2)}}/{{number(1+s2,3)}}² + {{number(100+coupon,2)}}/{{number(1+s3,3)}}³ = **{{number(price,2)}}**. Using the three-year rate throughout undervalues the early coupons."
    difficulty: 2

- id: cfa-fi-par-rate
  variantCount: 50
  parameters: {s1: {min: 0.01, max: 0.03, step: 0.001}, s2: {min: 0.04, max: 0.06, step: 0.001}}
  derived: {d1: 1/(1+s1), d2: 1/(1+s2)**2, parRate: (1-d2)/(d1+d2)}
  constraints: [s2-parRate > 0.0003]
  example: {parameters: {s1: 0.02, s2: 0.05}, expected: 4.93%}
  questions:
  - stem: "The one- and two-year spot rates are {{percent(s1,1)}} and {{percent(s2,1)}}, compounded annually. The two-year annual-pay par rate is closest to:"
    correct: '{{percent(parRate,2)}}'
    distractors: ['{{percent(s2,2)}}', '{{percent((s1+s2)/2,2)}}', '{{percent((1-d2)/2,2)}}']
    explanation: The discount factors are {{number(d1,5)}} and {{number(d2,5)}}. Par rate = (1 − {{number(d2,5)}}) / {{number(d1+d2,5)}} = **{{percent(parRate,2)}}**. It lies below the two-year spot rate because the first coupon is discounted at a lower rate.
    difficulty: 3

- id: cfa-fi-macaulay-duration
  variantCount: 50
  parameters: {coupon: {min: 2, max: 10, step: 0.25}, ytm: {min: 0.03, max: 0.1, step: 0.005}}
  derived: {pv1: coupon/(1+ytm), pv2: coupon/(1+ytm)**2, pv3: (100+coupon)/(1+ytm)**3, macaulayDuration: (pv1+2*pv2+3*pv3)/(pv1+pv2+pv3)}
  example: {parameters: {coupon: 10, ytm: 0.1}, expected: 2.736 years}
  questions:
  - stem: "A three-year bond pays an annual coupon of {{number(coupon,2)}}% and yields {{percent(ytm,1)}}. Its Macaulay duration is closest to:"
    correct: '{{number(macaulayDuration,3)}} years'
    distractors: ['{{number(macaulayDuration/(1+ytm),3)}} years', '{{number((6*coupon+300)/(3*coupon+100),3)}} years', '{{number(3,3)}} years']
    explanation: Weight each date by its present value. (1 × {{number(pv1,3)}} + 2 × {{number(pv2,3)}} + 3 × {{number(pv3,3)}}) / {{number(pv1+pv2+pv3,3)}} = **{{number(macaulayDuration,3)}} years**. Dividing by one plus the yield gives modified duration.
    difficulty: 3

- id: cfa-fi-modified-duration
  variantCount: 50
  parameters: {macaulay: {min: 3, max: 12, step: 0.1}, ytm: {min: 0.03, max: 0.08, step: 0.005}}
  derived: {modifiedDuration: macaulay/(1+ytm/2)}
  example: {parameters: {macaulay: 8, ytm: 0.06}, expected: '7.767'}
  questions:
  - stem: "A semiannual-pay bond has a Macaulay duration of {{number(macaulay,1)}} years and yields {{percent(ytm,1)}} on a semiannual bond basis. Its annual modified duration is closest to:"
    correct: '{{number(modifiedDuration,3)}}'
    distractors: ['{{number(macaulay/(1+ytm),3)}}', '{{number(macaulay*(1+ytm/2),3)}}', '{{number(macaulay*(1+ytm),3)}}']
    explanation: "{{number(macaulay,1)}} / (1 + {{percent(ytm,1)}}/2) = **{{number(modifiedDuration,3)}}**. The divisor uses the yield per period, not the annual yield."
    difficulty: 1

- id: cfa-fi-effective-duration
  variantCount: 50
  parameters: {price: {min: 94, max: 104, step: 0.5}, rise: {min: 0.8, max: 1.6, step: 0.05}, extra: {min: 0.05, max: 0.2, step: 0.05}}
  derived: {effectiveDuration: (2*rise+extra)/(2*0.0025*price)}
  example: {parameters: {price: 100, rise: 1.2, extra: 0.1}, expected: '5.00'}
  questions:
  - stem: "A callable bond has a full price of {{number(price,2)}}. It is worth {{number(price+rise,2)}} if the benchmark curve falls 25 bps and {{number(price-rise-extra,2)}} if it rises 25 bps. Its effective duration is closest to:"
    correct: '{{number(effectiveDuration,2)}}'
    distractors: ['{{number(2*effectiveDuration,2)}}', '{{number(effectiveDuration/2,2)}}', '{{number(rise/(0.0025*price),2)}}']
    explanation: ({{number(price+rise,2)}} − {{number(price-rise-extra,2)}}) / (2 × 0.0025 × {{number(price,2)}}) = **{{number(effectiveDuration,2)}}**. The two prices are 50 bps apart, so omitting the 2 doubles the result.
    difficulty: 2

- id: cfa-fi-approximate-convexity
  variantCount: 50
  parameters: {price: {min: 90, max: 110, step: 0.5}, fall: {min: 3, max: 4.5, step: 0.05}, extra: {min: 0.12, max: 0.26, step: 0.01}}
  derived: {approximateConvexity: extra/(0.000025*price)}
  example: {parameters: {price: 100, fall: 4, extra: 0.2}, expected: '80.0'}
  questions:
  - stem: "A bond has a full price of {{number(price,2)}}. The price is {{number(price+fall+extra,2)}} if its yield falls 50 bps and {{number(price-fall,2)}} if it rises 50 bps. Its approximate convexity is closest to:"
    correct: '{{number(approximateConvexity,1)}}'
    distractors: ['{{number(approximateConvexity/2,1)}}', '{{number(approximateConvexity/4,1)}}', '{{number((2*fall+extra)/(0.01*price),1)}}']
    explanation: ({{number(price+fall+extra,2)}} + {{number(price-fall,2)}} − 2 × {{number(price,2)}}) / (0.005² × {{number(price,2)}}) = **{{number(approximateConvexity,1)}}**. Unlike the duration formula, this denominator has no factor of 2.
    difficulty: 2

- id: cfa-fi-price-change-with-convexity
  variantCount: 50
  parameters: {modified: {min: 6, max: 9, step: 0.1}, convexity: {min: 70, max: 110, step: 2}, bps: {min: 75, max: 200, step: 25}}
  derived: {linear: modified*bps/10000, adjustment: convexity*(bps/10000)**2/2}
  example: {parameters: {modified: 8, convexity: 80, bps: 100}, expected: -7.60%}
  questions:
  - stem: "A bond has a modified duration of {{number(modified,1)}} and a convexity of {{convexity}}. If its yield rises {{bps}} bps, the price change estimated with both measures is closest to:"
    correct: '{{percent(adjustment-linear,2)}}'
    distractors: ['{{percent(-linear,2)}}', '{{percent(-linear-adjustment,2)}}', '{{percent(2*adjustment-linear,2)}}']
    explanation: −{{number(modified,1)}} × {{number(bps/10000,4)}} + ½ × {{convexity}} × {{number(bps/10000,4)}}² = **{{percent(adjustment-linear,2)}}**. Positive convexity cushions the loss, so subtracting the adjustment has the wrong sign.
    difficulty: 2

- id: cfa-fi-basis-point-value
  variantCount: 50
  parameters: {par: {min: 2, max: 20, step: 1}, price: {min: 88, max: 112, step: 0.5}, modified: {min: 3, max: 11, step: 0.1}}
  derived: {basisPointValue: par*price*modified}
  example: {parameters: {par: 10, price: 95, modified: 6}, expected: 'EUR 5,700'}
  questions:
  - stem: "A position of EUR {{par}} million of par has a full price of {{number(price,2)}} and a modified duration of {{number(modified,1)}}. Its price value of a basis point is closest to:"
    correct: EUR {{number(basisPointValue,0)}}
    distractors: ['EUR {{number(par*100*modified,0)}}', 'EUR {{number(basisPointValue*100,0)}}', 'EUR {{number(basisPointValue*10,0)}}']
    explanation: PVBP = {{number(par*price*10000,0)}} × {{number(modified,1)}} × 0.0001 = **EUR {{number(basisPointValue,0)}}**. Duration applies to market value, not par.
    difficulty: 2

- id: cfa-fi-portfolio-duration
  variantCount: 50
  parameters: {shortValue: {min: 21, max: 42, step: 1}, longValue: {min: 56, max: 84, step: 4}, shortDuration: {min: 2, max: 4, step: 0.1}, longDuration: {min: 8, max: 13, step: 0.1}}
  derived: {portfolioDuration: (shortValue*shortDuration+longValue*longDuration)/(shortValue+longValue)}
  example: {parameters: {shortValue: 40, longValue: 60, shortDuration: 3, longDuration: 10}, expected: '7.20'}
  questions:
  - stem: "A portfolio holds EUR {{shortValue}} million of a bond priced at par with a duration of {{number(shortDuration,1)}}, and EUR {{number(longValue*1.25,0)}} million of par of a bond with a full price of 80 and a duration of {{number(longDuration,1)}}. Portfolio duration is closest to:"
    correct: '{{number(portfolioDuration,2)}}'
    distractors: ['{{number((shortValue*shortDuration+1.25*longValue*longDuration)/(shortValue+1.25*longValue),2)}}', '{{number((shortDuration+longDuration)/2,2)}}', '{{number(shortDuration+longDuration-portfolioDuration,2)}}']
    explanation: ({{shortValue}} × {{number(shortDuration,1)}} + {{longValue}} × {{number(longDuration,1)}}) / {{shortValue+longValue}} = **{{number(portfolioDuration,2)}}**, using market values. Par weights overstate the discount bond's share.
    difficulty: 2

- id: cfa-fi-duration-gap
  variantCount: 50
  parameters: {modified: {min: 7, max: 12, step: 0.1}, ytm: {min: 0.03, max: 0.07, step: 0.005}, horizon: {min: 3, max: 6, step: 1}}
  derived: {macaulay: modified*(1+ytm)}
  example: {parameters: {modified: 8, ytm: 0.05, horizon: 5}, expected: 3.40 years}
  questions:
  - stem: "An annual-pay bond yields {{percent(ytm,1)}} and has a modified duration of {{number(modified,1)}}. For an investment horizon of {{horizon}} years, the duration gap is closest to:"
    correct: '{{number(macaulay-horizon,2)}} years'
    distractors: ['{{number(modified-horizon,2)}} years', '{{number(modified/(1+ytm)-horizon,2)}} years', '{{number(horizon-macaulay,2)}} years']
    explanation: Gap = Macaulay duration − horizon = {{number(modified,1)}} × {{number(1+ytm,3)}} − {{horizon}} = **{{number(macaulay-horizon,2)}} years**. Modified duration measures price sensitivity and must first be converted.
    difficulty: 2

- id: cfa-fi-horizon-yield
  variantCount: 50
  parameters: {coupon: {min: 5, max: 10, step: 0.25}, reinvestment: {min: 0.01, max: 0.04, step: 0.005}, years: {min: 3, max: 10, step: 1}}
  derived: {total: 100+coupon*((1+reinvestment)**years-1)/reinvestment, horizonYield: (total/100)**(1/years)-1}
  example: {parameters: {coupon: 10, reinvestment: 0.02, years: 3}, expected: 9.31%}
  questions:
  - stem: "An investor pays par for a bond with {{years}} years to maturity and an annual coupon of {{number(coupon,2)}}%, holds it to maturity and reinvests the coupons at {{percent(reinvestment,1)}}. The annual realized return is closest to:"
    correct: '{{percent(horizonYield,2)}}'
    distractors: ['{{percent(coupon/100,2)}}', '{{percent((1+coupon*years/100)**(1/years)-1,2)}}', '{{percent((total/100-1)/years,2)}}']
    explanation: Principal and reinvested coupons total {{number(total,3)}}, and ({{number(total,3)}}/100)^(1/{{years}}) − 1 = **{{percent(horizonYield,2)}}**. The yield at purchase is earned only if coupons are reinvested at that yield.
    difficulty: 3

- id: cfa-fi-expected-loss
  variantCount: 50
  parameters: {exposure: {min: 2, max: 25, step: 1}, probability: {min: 0.01, max: 0.05, step: 0.002}, recovery: {values: [0.25, 0.3, 0.35, 0.4, 0.6]}}
  derived: {gross: exposure*1000000*probability, loss: gross*(1-recovery)}
  example: {parameters: {exposure: 10, probability: 0.02, recovery: 0.4}, expected: 'EUR 120,000'}
  questions:
  - stem: "A lender has an exposure of EUR {{exposure}} million, a one-year default probability of {{percent(probability,1)}} and a recovery rate of {{percent(recovery,0)}}. The one-year expected loss is closest to:"
    correct: EUR {{number(loss,0)}}
    distractors: ['EUR {{number(gross*recovery,0)}}', 'EUR {{number(gross,0)}}', 'EUR {{number(loss/probability,0)}}']
    explanation: "{{exposure}} million × {{percent(probability,1)}} × (1 − {{percent(recovery,0)}}) = **EUR {{number(loss,0)}}**. Multiplying by the recovery rate measures what is recovered, not what is lost."
    difficulty: 1

- id: cfa-fi-g-spread
  variantCount: 50
  parameters: {corporate: {min: 4.2, max: 6, step: 0.01}, government: {min: 2, max: 3, step: 0.05}, gap: {min: 0.3, max: 0.9, step: 0.15}}
  derived: {benchmark: government+gap/3, spread: 100*(corporate-benchmark)}
  example: {parameters: {corporate: 5, government: 2.5, gap: 0.6}, expected: 230 bps}
  questions:
  - stem: "A five-year corporate bond yields {{number(corporate,2)}}%. Four- and seven-year government bonds yield {{number(government,2)}}% and {{number(government+gap,2)}}% on the same basis. The G-spread is closest to:"
    correct: '{{number(spread,0)}} bps'
    distractors: ['{{number(100*(corporate-government),0)}} bps', '{{number(100*(corporate-government-gap),0)}} bps', '{{number(100*(corporate-government-gap/2),0)}} bps']
    explanation: The interpolated five-year benchmark is {{number(government,2)}}% + {{number(gap,2)}}%/3 = {{number(benchmark,2)}}%, so the spread is **{{number(spread,0)}} bps**. Using the nearest government bond mixes a maturity difference into the spread.
    difficulty: 2

- id: cfa-fi-floating-rate-coupon
  variantCount: 50
  parameters: {par: {min: 1, max: 9, step: 1}, reference: {min: 0.015, max: 0.04, step: 0.001}, change: {values: [-0.004, 0.003, 0.005]}, margin: {min: 60, max: 180, step: 10}}
  derived: {coupon: par*250000*(reference+margin/10000)}
  example: {parameters: {par: 2, reference: 0.03, change: 0.005, margin: 100}, expected: 'EUR 20,000'}
  questions:
  - stem: "A EUR {{par}} million note pays three-month Euribor plus {{margin}} bps, set in advance and paid in arrears. Euribor is {{percent(reference,1)}} at the start of a 90-day period and {{percent(reference+change,1)}} at its end. Using actual/360, the period's coupon is closest to:"
    correct: EUR {{number(coupon,0)}}
    distractors: ['EUR {{number(coupon+par*250000*change,0)}}', 'EUR {{number(coupon*4,0)}}', 'EUR {{number(par*250000*reference,0)}}']
    explanation: "{{par}} million × {{percent(reference+margin/10000,2)}} × 90/360 = **EUR {{number(coupon,0)}}**. The rate at the period's end sets the next coupon, not this one."
    difficulty: 1

- id: cfa-fi-inflation-linked-coupon
  variantCount: 50
  parameters: {par: {min: 100000, max: 900000, step: 50000}, rate: {min: 0.01, max: 0.03, step: 0.0025}, inflation: {min: 0.03, max: 0.07, step: 0.005}}
  derived: {coupon: par*rate*(1+inflation)**2}
  example: {parameters: {par: 100000, rate: 0.02, inflation: 0.05}, expected: 'EUR 2,205'}
  questions:
  - stem: "A capital-indexed bond is issued with principal of EUR {{number(par,0)}} and a {{percent(rate,2)}} annual coupon. Inflation is {{percent(inflation,1)}} in each of the first two years, with no indexation lag. The second coupon is closest to:"
    correct: EUR {{number(coupon,0)}}
    distractors: ['EUR {{number(par*rate,0)}}', 'EUR {{number(par*rate*(1+inflation),0)}}', 'EUR {{number(par*(rate+inflation),0)}}']
    explanation: "{{number(par,0)}} × {{number(1+inflation,3)}}² × {{percent(rate,2)}} = **EUR {{number(coupon,0)}}**. Inflation raises the principal; it is not added to the coupon rate."
    difficulty: 2

- id: cfa-fi-conversion-value
  variantCount: 50
  parameters: {conversion: {values: [20, 25, 40, 50]}, gap: {min: 2, max: 9, step: 0.25}, bond: {min: 950, max: 990, step: 5}}
  derived: {share: conversion-gap, conversionValue: 1000/conversion*share}
  constraints: [conversionValue < bond]
  example: {parameters: {conversion: 40, gap: 4, bond: 980}, expected: EUR 900.00}
  questions:
  - stem: "A convertible bond with par of EUR 1,000 trades at EUR {{bond}}. Its conversion price is EUR {{conversion}} and the share trades at EUR {{number(share,2)}}. Its conversion value is closest to:"
    correct: EUR {{number(conversionValue,2)}}
    distractors: ['EUR {{number(bond/conversion*share,2)}}', 'EUR {{number(1000*conversion/share,2)}}', 'EUR {{number(bond,2)}}']
    explanation: The bond converts into 1,000/{{conversion}} = {{1000/conversion}} shares, worth **EUR {{number(conversionValue,2)}}** at {{number(share,2)}} each. The conversion ratio is based on par, not on the bond's market price.
    difficulty: 1

- id: cfa-fi-repo-repurchase-price
  variantCount: 50
  parameters: {collateral: {min: 2, max: 20, step: 1}, haircut: {min: 0.02, max: 0.05, step: 0.01}, rate: {min: 0.02, max: 0.05, step: 0.005}, days: {values: [15, 30, 45, 60, 90]}}
  derived: {loan: collateral*1000000*(1-haircut), repoRepurchasePrice: loan*(1+rate*days/360)}
  example: {parameters: {collateral: 10, haircut: 0.02, rate: 0.04, days: 90}, expected: 'EUR 9,898,000'}
  questions:
  - stem: "A dealer finances bonds worth EUR {{collateral}} million in a {{days}}-day repo at {{percent(rate,1)}} (actual/360), with a haircut of {{percent(haircut,0)}} of their value. The repurchase price is closest to:"
    correct: EUR {{number(repoRepurchasePrice,0)}}
    distractors: ['EUR {{number(repoRepurchasePrice/(1-haircut),0)}}', 'EUR {{number(loan*(1+rate),0)}}', 'EUR {{number(loan+collateral*1000000*rate*days/360,0)}}']
    explanation: "{{number(loan,0)}} × (1 + {{percent(rate,1)}} × {{days}}/360) = **EUR {{number(repoRepurchasePrice,0)}}**. Interest accrues on the cash lent after the haircut, not on the collateral's value."
    difficulty: 2

- id: cfa-fi-tranche-loss
  variantCount: 50
  parameters: {senior: {min: 300, max: 500, step: 20}, mezzanine: {min: 50, max: 90, step: 5}, junior: {min: 15, max: 35, step: 5}, loss: {min: 38, max: 64, step: 1}}
  derived: {trancheLoss: (loss-junior)/mezzanine}
  constraints: [loss < mezzanine]
  example: {parameters: {senior: 400, mezzanine: 80, junior: 20, loss: 40}, expected: 25.0%}
  questions:
  - stem: "A securitization has senior, mezzanine and junior tranches of EUR {{senior}}, {{mezzanine}} and {{junior}} million, with subordination as its only credit enhancement. The pool loses EUR {{loss}} million. The share of mezzanine principal lost is closest to:"
    correct: '{{percent(trancheLoss,1)}}'
    distractors: ['{{percent(loss/mezzanine,1)}}', '{{percent(loss/(senior+mezzanine+junior),1)}}', '{{percent(loss/(mezzanine+junior),1)}}']
    explanation: The junior tranche absorbs the first {{junior}}, leaving ({{loss}} − {{junior}}) / {{mezzanine}} = **{{percent(trancheLoss,1)}}**. Sharing losses pro rata ignores subordination.
    difficulty: 2
