exam: CFA
part: quantitativeMethods
templates:
- id: cfa-qm-future-value-quarterly
  variantCount: 50
  parameters: {deposit: {min: 5000, max: 60000, step: 500}, rate: {min: 0.03, max: 0.09, step: 0.005}, years: {min: 2, max: 9, step: 1}}
  derived: {fv: deposit*(1+rate/4)**(4*years)}
  example: {parameters: {deposit: 10000, rate: 0.08, years: 2}, expected: 'EUR 11,717'}
  questions:
  - stem: "EUR {{number(deposit,0)}} is deposited at a stated annual rate of {{percent(rate,1)}}, compounded quarterly. The balance after {{years}} years is closest to:"
    correct: EUR {{number(fv,0)}}
    distractors: ['EUR {{number(deposit*(1+rate)**years,0)}}', 'EUR {{number(deposit*(1+rate*years),0)}}', 'EUR {{number(deposit*(1+rate/4)**years,0)}}']
    explanation: FV = {{number(deposit,0)}} × (1 + {{percent(rate,1)}}/4)^{{4*years}} = **EUR {{number(fv,0)}}**. Compounding only once a year misses the interest earned on each quarter's interest.
    difficulty: 1

- id: cfa-qm-annuity-present-value
  variantCount: 50
  parameters: {payment: {min: 1000, max: 20000, step: 250}, rate: {min: 0.03, max: 0.1, step: 0.005}, years: {min: 4, max: 20, step: 1}}
  derived: {pv: payment*(1-(1+rate)**(-years))/rate}
  example: {parameters: {payment: 1000, rate: 0.05, years: 10}, expected: 'EUR 7,722'}
  questions:
  - stem: "A contract pays EUR {{number(payment,0)}} at the end of each of the next {{years}} years. At an annual discount rate of {{percent(rate,1)}}, its present value is closest to:"
    correct: EUR {{number(pv,0)}}
    distractors: ['EUR {{number(pv*(1+rate),0)}}', 'EUR {{number(pv*(1+rate)**years,0)}}', 'EUR {{number(payment*years/(1+rate)**years,0)}}']
    explanation: PV = {{number(payment,0)}} × [1 − {{number(1+rate,3)}}^−{{years}}] / {{number(rate,3)}} = **EUR {{number(pv,0)}}**. Treating the payments as beginning-of-year flows overstates the value by one year of interest.
    difficulty: 1

- id: cfa-qm-annuity-due-future-value
  variantCount: 50
  parameters: {payment: {min: 1000, max: 12000, step: 250}, rate: {min: 0.03, max: 0.1, step: 0.005}, years: {min: 3, max: 20, step: 1}}
  derived: {ordinary: payment*((1+rate)**years-1)/rate, fv: ordinary*(1+rate)}
  example: {parameters: {payment: 1000, rate: 0.1, years: 3}, expected: 'EUR 3,641'}
  questions:
  - stem: "A saver makes {{years}} annual deposits of EUR {{number(payment,0)}}, the first today, and earns {{percent(rate,1)}} compounded annually. The balance {{years}} years from today is closest to:"
    correct: EUR {{number(fv,0)}}
    distractors: ['EUR {{number(ordinary,0)}}', 'EUR {{number(payment*years,0)}}', 'EUR {{number(fv/(1+rate)**years,0)}}']
    explanation: This is an annuity due. FV = {{number(payment,0)}} × [({{number(1+rate,3)}}^{{years}} − 1) / {{number(rate,3)}}] × {{number(1+rate,3)}} = **EUR {{number(fv,0)}}**. The ordinary annuity value, {{number(ordinary,0)}}, omits one year of interest on every deposit.
    difficulty: 2

- id: cfa-qm-deferred-perpetuity
  variantCount: 50
  parameters: {payment: {min: 1000, max: 15000, step: 500}, rate: {min: 0.04, max: 0.1, step: 0.005}, start: {min: 3, max: 8, step: 1}}
  derived: {pv: payment/rate/(1+rate)**(start-1)}
  example: {parameters: {payment: 1000, rate: 0.1, start: 3}, expected: 'EUR 8,264'}
  questions:
  - stem: "A trust will pay EUR {{number(payment,0)}} a year forever, with the first payment {{start}} years from today. At {{percent(rate,1)}} a year, its value today is closest to:"
    correct: EUR {{number(pv,0)}}
    distractors: ['EUR {{number(pv/(1+rate),0)}}', 'EUR {{number(payment/rate,0)}}', 'EUR {{number(pv*(1+rate),0)}}']
    explanation: The perpetuity formula gives a value one year before the first payment. PV = ({{number(payment,0)}} / {{number(rate,3)}}) / {{number(1+rate,3)}}^{{start-1}} = **EUR {{number(pv,0)}}**. Discounting for {{start}} years goes back one year too far.
    difficulty: 3

- id: cfa-qm-mortgage-payment
  variantCount: 50
  parameters: {loan: {min: 100000, max: 500000, step: 5000}, rate: {min: 0.03, max: 0.07, step: 0.005}, years: {values: [15, 20, 25, 30]}}
  derived: {payment: loan*(rate/12)/(1-(1+rate/12)**(-12*years))}
  example: {parameters: {loan: 100000, rate: 0.06, years: 30}, expected: EUR 599.55}
  questions:
  - stem: "A fully amortizing {{years}}-year mortgage of EUR {{number(loan,0)}} has a stated annual rate of {{percent(rate,1)}}, compounded monthly. The level end-of-month payment is closest to:"
    correct: EUR {{number(payment,2)}}
    distractors: ['EUR {{number(loan*rate/(1-(1+rate)**(-years))/12,2)}}', 'EUR {{number(loan*rate/12,2)}}', 'EUR {{number(loan/years/12+loan*rate/12,2)}}']
    explanation: With r = {{percent(rate,1)}}/12, the payment is {{number(loan,0)}} × r / [1 − (1 + r)^−{{12*years}}] = **EUR {{number(payment,2)}}**. Dividing an annual payment by 12 ignores that principal is repaid every month.
    difficulty: 2

- id: cfa-qm-effective-annual-rate
  variantCount: 50
  parameters: {rate: {min: 0.06, max: 0.22, step: 0.001}}
  derived: {ear: (1+rate/12)**12-1}
  example: {parameters: {rate: 0.12}, expected: 12.68%}
  questions:
  - stem: "A credit line charges a stated annual rate of {{percent(rate,1)}}, compounded monthly. Its effective annual rate is closest to:"
    correct: '{{percent(ear,2)}}'
    distractors: ['{{percent(rate,2)}}', '{{percent((1+rate/4)**4-1,2)}}', '{{percent((1+rate/2)**2-1,2)}}']
    explanation: EAR = (1 + {{percent(rate,1)}}/12)^12 − 1 = **{{percent(ear,2)}}**. The stated rate ignores compounding within the year, and two or four periods capture only part of it.
    difficulty: 1

- id: cfa-qm-continuous-return
  variantCount: 50
  parameters: {opening: {min: 40, max: 70, step: 1}, closing: {min: 74, max: 95, step: 1}}
  derived: {continuousReturn: ln(closing/opening)}
  constraints: [closing/opening < 1.5, closing/opening > 1.1]
  example: {parameters: {opening: 60, closing: 75}, expected: 22.31%}
  questions:
  - stem: "A share that pays no dividend rises from EUR {{opening}} to EUR {{closing}} in one year. Its continuously compounded return is closest to:"
    correct: '{{percent(continuousReturn,2)}}'
    distractors: ['{{percent(closing/opening-1,2)}}', '{{percent(exp(closing/opening-1)-1,2)}}', '{{percent(1-opening/closing,2)}}']
    explanation: The continuously compounded return is ln({{closing}}/{{opening}}) = **{{percent(continuousReturn,2)}}**. {{percent(closing/opening-1,2)}} is the holding period return, before taking the logarithm.
    difficulty: 1

- id: cfa-qm-holding-period-return
  variantCount: 50
  parameters: {cost: {min: 40, max: 90, step: 1}, gain: {min: 3, max: 14, step: 1}, dividend: {min: 1, max: 3, step: 0.1}}
  derived: {holdingPeriodReturn: (gain+dividend)/cost}
  example: {parameters: {cost: 50, gain: 5, dividend: 2}, expected: 14.00%}
  questions:
  - stem: "An investor buys a share for EUR {{cost}}, then receives a dividend of EUR {{number(dividend,2)}} and immediately sells for EUR {{cost+gain}}. The holding period return is closest to:"
    correct: '{{percent(holdingPeriodReturn,2)}}'
    distractors: ['{{percent(gain/cost,2)}}', '{{percent((gain+dividend)/(cost+gain),2)}}', '{{percent(dividend/cost,2)}}']
    explanation: HPR = ({{cost+gain}} − {{cost}} + {{number(dividend,2)}}) / {{cost}} = **{{percent(holdingPeriodReturn,2)}}**. The price return of {{percent(gain/cost,2)}} leaves out the dividend.
    difficulty: 1

- id: cfa-qm-geometric-mean
  variantCount: 50
  parameters: {r1: {min: 0.1, max: 0.35, step: 0.01}, r2: {min: -0.2, max: -0.05, step: 0.01}, r3: {min: 0.08, max: 0.25, step: 0.01}}
  derived: {growth: (1+r1)*(1+r2)*(1+r3), geometricMean: growth**(1/3)-1}
  constraints: [geometricMean > 0.03]
  example: {parameters: {r1: 0.2, r2: -0.1, r3: 0.1}, expected: 5.91%}
  questions:
  - stem: "A fund returns {{percent(r1,0)}}, {{percent(r2,0)}} and {{percent(r3,0)}} in three consecutive years. Its geometric mean annual return is closest to:"
    correct: '{{percent(geometricMean,2)}}'
    distractors: ['{{percent((r1+r2+r3)/3,2)}}', '{{percent((growth-1)/3,2)}}', '{{percent(sqrt(growth)-1,2)}}']
    explanation: ({{number(1+r1,2)}} × {{number(1+r2,2)}} × {{number(1+r3,2)}})^(1/3) − 1 = **{{percent(geometricMean,2)}}**. The arithmetic mean, {{percent((r1+r2+r3)/3,2)}}, overstates compound growth when returns vary.
    difficulty: 1

- id: cfa-qm-harmonic-mean
  variantCount: 50
  parameters: {p1: {min: 10, max: 22, step: 1}, p2: {min: 24, max: 32, step: 1}, p3: {min: 35, max: 50, step: 1}}
  derived: {harmonicMean: 3/(1/p1+1/p2+1/p3)}
  example: {parameters: {p1: 20, p2: 25, p3: 50}, expected: EUR 27.27}
  questions:
  - stem: "An investor spends the same amount on a fund in each of three months, at unit prices of EUR {{p1}}, EUR {{p2}} and EUR {{p3}}. The average cost per unit is closest to:"
    correct: EUR {{number(harmonicMean,2)}}
    distractors: ['EUR {{number((p1+p2+p3)/3,2)}}', 'EUR {{number((p1*p2*p3)**(1/3),2)}}', 'EUR {{number((p1*p1+p2*p2+p3*p3)/(p1+p2+p3),2)}}']
    explanation: Equal amounts call for the harmonic mean, 3 / (1/{{p1}} + 1/{{p2}} + 1/{{p3}}) = **EUR {{number(harmonicMean,2)}}**. The arithmetic mean would apply only if the same number of units were bought each month.
    difficulty: 2

- id: cfa-qm-annualized-return
  variantCount: 50
  parameters: {gain: {min: 0.02, max: 0.07, step: 0.001}, days: {min: 60, max: 200, step: 5}}
  derived: {annualizedReturn: (1+gain)**(365/days)-1}
  example: {parameters: {gain: 0.03, days: 100}, expected: 11.39%}
  questions:
  - stem: "A position earns {{percent(gain,1)}} over {{days}} days. With compounding and a 365-day year, its annualized return is closest to:"
    correct: '{{percent(annualizedReturn,2)}}'
    distractors: ['{{percent(gain*365/days,2)}}', '{{percent(exp(gain*365/days)-1,2)}}', '{{percent(ln(1+gain)*365/days,2)}}']
    explanation: "{{number(1+gain,3)}}^(365/{{days}}) − 1 = **{{percent(annualizedReturn,2)}}**. Multiplying the return by 365/{{days}} ignores compounding."
    difficulty: 2

- id: cfa-qm-real-return
  variantCount: 50
  parameters: {nominal: {min: 0.09, max: 0.18, step: 0.002}, inflation: {min: 0.03, max: 0.07, step: 0.002}}
  derived: {realReturn: (1+nominal)/(1+inflation)-1}
  example: {parameters: {nominal: 0.1, inflation: 0.04}, expected: 5.77%}
  questions:
  - stem: "A portfolio earns {{percent(nominal,1)}} in a year when inflation is {{percent(inflation,1)}}. Using the exact relation, its real return is closest to:"
    correct: '{{percent(realReturn,2)}}'
    distractors: ['{{percent(nominal-inflation,2)}}', '{{percent(nominal/(1+inflation),2)}}', '{{percent((1+nominal)*(1+inflation)-1,2)}}']
    explanation: Real return = {{number(1+nominal,3)}} / {{number(1+inflation,3)}} − 1 = **{{percent(realReturn,2)}}**. Subtracting inflation is only an approximation.
    difficulty: 1

- id: cfa-qm-time-weighted-return
  variantCount: 50
  parameters: {year1: {min: 108, max: 125, step: 1}, inflow: {min: 20, max: 60, step: 5}, closing: {min: 150, max: 210, step: 1}}
  derived: {growth: year1/100*closing/(year1+inflow), timeWeightedReturn: sqrt(growth)-1}
  constraints: [timeWeightedReturn > 0.03, timeWeightedReturn < 0.18]
  example: {parameters: {year1: 120, inflow: 30, closing: 165}, expected: 14.89%}
  questions:
  - stem: "A fund starts with EUR 100 million and is worth EUR {{year1}} million after one year. Clients then add EUR {{inflow}} million. One year later it is worth EUR {{closing}} million. Its annualized time-weighted return is closest to:"
    correct: '{{percent(timeWeightedReturn,2)}}'
    distractors: ['{{percent(growth-1,2)}}', '{{percent(sqrt(closing/100)-1,2)}}', '{{percent(sqrt(closing/(100+inflow))-1,2)}}']
    explanation: Link the two years, then annualize. √[({{year1}}/100) × ({{closing}}/{{year1+inflow}})] − 1 = **{{percent(timeWeightedReturn,2)}}**. Comparing {{closing}} directly with 100 counts the clients' deposit as performance.
    difficulty: 2

- id: cfa-qm-money-weighted-return
  variantCount: 50
  parameters: {inflow: {min: 30, max: 120, step: 5}, gain: {min: 14, max: 50, step: 1}}
  derived: {closing: 100+inflow+gain, moneyWeightedReturn: (sqrt(inflow**2+400*closing)-inflow)/200-1}
  example: {parameters: {inflow: 100, gain: 31}, expected: 10.00%}
  questions:
  - stem: "An investor puts EUR 100 thousand in an account today and EUR {{inflow}} thousand in one year. After two years the account holds EUR {{closing}} thousand. The annual money-weighted return is closest to:"
    correct: '{{percent(moneyWeightedReturn,2)}}'
    distractors: ['{{percent(sqrt(closing/(100+inflow))-1,2)}}', '{{percent(gain/(100+inflow),2)}}', '{{percent(sqrt(1+gain/100)-1,2)}}']
    explanation: The money-weighted return is the IRR. Solving 100(1 + r)² + {{inflow}}(1 + r) = {{closing}} gives **{{percent(moneyWeightedReturn,2)}}**. Treating both deposits as invested for two years understates it.
    difficulty: 3

- id: cfa-qm-sample-standard-deviation
  variantCount: 50
  parameters: {r1: {min: -9, max: -1, step: 1}, r2: {min: 1, max: 8, step: 1}, r3: {min: 9, max: 22, step: 1}, r4: {min: 2, max: 14, step: 1}}
  derived: {average: (r1+r2+r3+r4)/4, squares: r1**2+r2**2+r3**2+r4**2-4*average**2, sampleStandardDeviation: sqrt(squares/3)}
  example: {parameters: {r1: -2, r2: 4, r3: 10, r4: 4}, expected: 4.90%}
  questions:
  - stem: "A sample of four annual returns is {{r1}}%, {{r2}}%, {{r3}}% and {{r4}}%. The sample standard deviation is closest to:"
    correct: '{{number(sampleStandardDeviation,2)}}%'
    distractors: ['{{number(sqrt(squares/4),2)}}%', '{{number(sqrt(squares),2)}}%', '{{number(sqrt(squares)/3,2)}}%']
    explanation: The mean is {{number(average,2)}}% and the squared deviations total {{number(squares,2)}}. s = √({{number(squares,2)}} / 3) = **{{number(sampleStandardDeviation,2)}}%**. Dividing by 4 instead of n − 1 gives the population figure.
    difficulty: 2

- id: cfa-qm-target-downside-deviation
  variantCount: 50
  parameters: {r1: {min: -12, max: -2, step: 1}, r2: {min: -5, max: 1, step: 1}, r3: {min: 10, max: 18, step: 1}, target: {min: 2, max: 6, step: 1}}
  derived: {squares: (r1-target)**2+(r2-target)**2, targetDownsideDeviation: sqrt(squares/4)}
  example: {parameters: {r1: -5, r2: -3, r3: 12, target: 3}, expected: 5.00%}
  questions:
  - stem: "A sample of five annual returns is {{r3}}%, {{r1}}%, 7%, {{r2}}% and 9%. For a target of {{target}}%, the sample target downside deviation is closest to:"
    correct: '{{number(targetDownsideDeviation,2)}}%'
    distractors: ['{{number(sqrt(squares/2),2)}}%', '{{number(sqrt(squares/5),2)}}%', '{{number(sqrt(squares),2)}}%']
    explanation: Only returns below the target enter the sum, but the divisor is the full sample size less one. √[({{target-r1}}² + {{target-r2}}²) / 4] = **{{number(targetDownsideDeviation,2)}}%**. Dividing by the number of shortfalls overstates the risk.
    difficulty: 3

- id: cfa-qm-coefficient-of-variation
  variantCount: 50
  parameters: {average: {min: 5, max: 14, step: 0.5}, deviation: {min: 15, max: 30, step: 1}}
  derived: {coefficientOfVariation: deviation/average}
  example: {parameters: {average: 8, deviation: 20}, expected: '2.50'}
  questions:
  - stem: "A fund has a mean return of {{number(average,1)}}% and a return variance of {{deviation*deviation}} (in percent squared). The risk-free rate is 2%. Its coefficient of variation is closest to:"
    correct: '{{number(coefficientOfVariation,2)}}'
    distractors: ['{{number(1/coefficientOfVariation,2)}}', '{{number(deviation/(average-2),2)}}', '{{number((average-2)/deviation,2)}}']
    explanation: CV = standard deviation / mean = {{deviation}} / {{number(average,1)}} = **{{number(coefficientOfVariation,2)}}**. The inverse measures return per unit of risk, and the risk-free rate plays no part.
    difficulty: 1

- id: cfa-qm-scenario-expected-value
  variantCount: 50
  parameters: {boom: {min: 0.1, max: 0.25, step: 0.05}, bust: {min: 0.2, max: 0.35, step: 0.05}, high: {min: 6, max: 9, step: 0.2}, base: {min: 3, max: 5, step: 0.2}, low: {min: 0.6, max: 2, step: 0.2}}
  derived: {normal: 1-boom-bust, scenarioExpectedValue: boom*high+normal*base+bust*low}
  constraints: [abs(scenarioExpectedValue-base) > 0.05, abs(scenarioExpectedValue-(high+base+low)/3) > 0.05]
  example: {parameters: {boom: 0.2, bust: 0.3, high: 8, base: 4, low: 1}, expected: EUR 3.90}
  questions:
  - stem: "Earnings per share will be EUR {{number(high,2)}} with probability {{percent(boom,0)}}, EUR {{number(low,2)}} with probability {{percent(bust,0)}}, and EUR {{number(base,2)}} otherwise. Expected earnings per share are closest to:"
    correct: EUR {{number(scenarioExpectedValue,2)}}
    distractors: ['EUR {{number((high+base+low)/3,2)}}', 'EUR {{number(boom*high+bust*low,2)}}', 'EUR {{number(base,2)}}']
    explanation: "{{number(boom,2)}} × {{number(high,2)}} + {{number(bust,2)}} × {{number(low,2)}} + {{number(normal,2)}} × {{number(base,2)}} = **EUR {{number(scenarioExpectedValue,2)}}**. A simple average wrongly treats the outcomes as equally likely."
    difficulty: 1

- id: cfa-qm-total-probability
  variantCount: 50
  parameters: {recession: {min: 0.1, max: 0.4, step: 0.05}, stressed: {min: 0.12, max: 0.35, step: 0.01}, normal: {min: 0.01, max: 0.06, step: 0.01}}
  derived: {totalProbability: recession*stressed+(1-recession)*normal}
  example: {parameters: {recession: 0.2, stressed: 0.25, normal: 0.05}, expected: 9.00%}
  questions:
  - stem: "A borrower defaults with probability {{percent(stressed,0)}} in a recession and {{percent(normal,0)}} otherwise. The probability of a recession is {{percent(recession,0)}}. The unconditional probability of default is closest to:"
    correct: '{{percent(totalProbability,2)}}'
    distractors: ['{{percent(recession*stressed,2)}}', '{{percent((stressed+normal)/2,2)}}', '{{percent(stressed+normal-totalProbability,2)}}']
    explanation: By the total probability rule, {{percent(recession,0)}} × {{percent(stressed,0)}} + {{percent(1-recession,0)}} × {{percent(normal,0)}} = **{{percent(totalProbability,2)}}**. The first term alone is only the joint probability of recession and default.
    difficulty: 1

- id: cfa-qm-bayes
  variantCount: 50
  parameters: {prior: {min: 0.05, max: 0.25, step: 0.01}, detection: {min: 0.7, max: 0.95, step: 0.05}, falseAlarm: {min: 0.1, max: 0.3, step: 0.05}}
  derived: {joint: prior*detection, flagged: joint+(1-prior)*falseAlarm}
  constraints: [abs(joint/flagged-flagged) > 0.02, abs(joint/flagged-detection) > 0.02]
  example: {parameters: {prior: 0.2, detection: 0.8, falseAlarm: 0.1}, expected: 66.7%}
  questions:
  - stem: "In a loan pool, {{percent(prior,0)}} of borrowers will default. A model flags {{percent(detection,0)}} of those who will default and {{percent(falseAlarm,0)}} of those who will not. The probability that a flagged borrower defaults is closest to:"
    correct: '{{percent(joint/flagged,1)}}'
    distractors: ['{{percent(detection,1)}}', '{{percent(joint,1)}}', '{{percent(flagged,1)}}']
    explanation: P(flag) = {{percent(prior,0)}} × {{percent(detection,0)}} + {{percent(1-prior,0)}} × {{percent(falseAlarm,0)}} = {{percent(flagged,2)}}. Bayes' formula gives {{percent(joint,2)}} / {{percent(flagged,2)}} = **{{percent(joint/flagged,1)}}**. {{percent(detection,0)}} is the reverse conditional probability, of a flag given default.
    difficulty: 3

- id: cfa-qm-correlation
  variantCount: 50
  parameters: {covariance: {min: 40, max: 190, step: 5}, sdA: {min: 12, max: 20, step: 1}, sdB: {min: 21, max: 32, step: 1}}
  derived: {correlation: covariance/(sdA*sdB)}
  constraints: [covariance < sdA*sdA]
  example: {parameters: {covariance: 150, sdA: 20, sdB: 25}, expected: '0.300'}
  questions:
  - stem: "Two shares have return variances of {{sdA*sdA}} and {{sdB*sdB}} and a covariance of {{covariance}}, all in percent squared. Their correlation is closest to:"
    correct: '{{number(correlation,3)}}'
    distractors: ['{{number(covariance/sdA**2,3)}}', '{{number(covariance/sdB**2,3)}}', '{{number(correlation**2,3)}}']
    explanation: Correlation = {{covariance}} / ({{sdA}} × {{sdB}}) = **{{number(correlation,3)}}**, using both standard deviations. Dividing by one variance gives a regression slope instead.
    difficulty: 1

- id: cfa-qm-safety-first-ratio
  variantCount: 50
  parameters: {expectedReturn: {min: 7, max: 14, step: 0.5}, deviation: {min: 9, max: 22, step: 1}, threshold: {min: 3, max: 5, step: 0.5}}
  derived: {safetyFirstRatio: (expectedReturn-threshold)/deviation}
  example: {parameters: {expectedReturn: 10, deviation: 15, threshold: 4}, expected: '0.400'}
  questions:
  - stem: "A portfolio has an expected return of {{number(expectedReturn,1)}}% and a standard deviation of {{deviation}}%. The client's minimum acceptable return is {{number(threshold,1)}}% and the risk-free rate is 2%. Roy's safety-first ratio is closest to:"
    correct: '{{number(safetyFirstRatio,3)}}'
    distractors: ['{{number((expectedReturn-2)/deviation,3)}}', '{{number(expectedReturn/deviation,3)}}', '{{number(1/safetyFirstRatio,3)}}']
    explanation: SFRatio = ({{number(expectedReturn,1)}} − {{number(threshold,1)}}) / {{deviation}} = **{{number(safetyFirstRatio,3)}}**. Subtracting the risk-free rate instead of the threshold gives the Sharpe ratio.
    difficulty: 1

- id: cfa-qm-confidence-interval
  variantCount: 50
  parameters: {average: {min: 5, max: 12, step: 0.1}, deviation: {min: 10, max: 24, step: 1}, root: {min: 6, max: 12, step: 1}}
  derived: {standardError: deviation/root, upperLimit: average+1.96*standardError}
  example: {parameters: {average: 8, deviation: 20, root: 10}, expected: 11.92%}
  questions:
  - stem: "A random sample of {{root*root}} fund returns has a mean of {{number(average,1)}}%. The population is normal with a known standard deviation of {{deviation}}%. The upper limit of a two-sided 95% confidence interval for the mean is closest to:"
    correct: '{{number(upperLimit,2)}}%'
    distractors: ['{{number(average+1.645*standardError,2)}}%', '{{number(average+2.576*standardError,2)}}%', '{{number(average+standardError,2)}}%']
    explanation: Upper limit = {{number(average,1)}} + 1.96 × {{deviation}}/√{{root*root}} = **{{number(upperLimit,2)}}%**. The factor 1.645 belongs to a two-sided 90% interval.
    difficulty: 2

- id: cfa-qm-mean-t-statistic
  variantCount: 50
  parameters: {average: {min: 1, max: 2.4, step: 0.1}, hypothesis: {min: 0.3, max: 0.8, step: 0.1}, deviation: {min: 2, max: 6, step: 0.2}, root: {min: 5, max: 9, step: 1}}
  derived: {meanTStatistic: (average-hypothesis)*root/deviation}
  example: {parameters: {average: 1.5, hypothesis: 0.5, deviation: 4, root: 6}, expected: '1.50'}
  questions:
  - stem: "Over {{root*root}} months, a strategy has a mean monthly return of {{number(average,1)}}% and a sample standard deviation of {{number(deviation,1)}}%. For the null hypothesis that the true mean is {{number(hypothesis,1)}}%, the t-statistic is closest to:"
    correct: '{{number(meanTStatistic,2)}}'
    distractors: ['{{number(meanTStatistic/root,2)}}', '{{number(average*root/deviation,2)}}', '{{number(meanTStatistic*root,2)}}']
    explanation: t = ({{number(average,1)}} − {{number(hypothesis,1)}}) / ({{number(deviation,1)}}/√{{root*root}}) = **{{number(meanTStatistic,2)}}**. The denominator is the standard error; using the standard deviation gives only {{number(meanTStatistic/root,2)}}.
    difficulty: 2

- id: cfa-qm-chi-square-variance
  variantCount: 50
  parameters: {size: {min: 16, max: 41, step: 1}, observed: {min: 3, max: 4.4, step: 0.1}, hypothesis: {min: 5, max: 6, step: 0.5}}
  derived: {chiSquare: (size-1)*(observed/hypothesis)**2}
  example: {parameters: {size: 26, observed: 4, hypothesis: 5}, expected: '16.00'}
  questions:
  - stem: "A sample of {{size}} normally distributed returns has a standard deviation of {{number(observed,1)}}%. To test whether the population standard deviation is {{number(hypothesis,1)}}%, the chi-square statistic is closest to:"
    correct: '{{number(chiSquare,2)}}'
    distractors: ['{{number((size-1)*observed/hypothesis,2)}}', '{{number(chiSquare*size/(size-1),2)}}', '{{number((size-1)*(hypothesis/observed)**2,2)}}']
    explanation: χ² = (n − 1)s²/σ² = {{size-1}} × {{number(observed,1)}}² / {{number(hypothesis,1)}}² = **{{number(chiSquare,2)}}**. The test compares variances, so leaving the standard deviations unsquared is an error.
    difficulty: 2

- id: cfa-qm-correlation-t-test
  variantCount: 50
  parameters: {size: {min: 14, max: 50, step: 1}, correlation: {min: 0.3, max: 0.7, step: 0.01}}
  derived: {tStatistic: correlation*sqrt(size-2)/sqrt(1-correlation**2)}
  example: {parameters: {size: 18, correlation: 0.6}, expected: '3.00'}
  questions:
  - stem: "The sample correlation of {{size}} paired returns is {{number(correlation,2)}}. The t-statistic for the null hypothesis of zero correlation is closest to:"
    correct: '{{number(tStatistic,2)}}'
    distractors: ['{{number(tStatistic*sqrt(size/(size-2)),2)}}', '{{number(correlation*sqrt(size-2)/(1-correlation**2),2)}}', '{{number(correlation*sqrt((size-2)/(1-correlation)),2)}}']
    explanation: t = {{number(correlation,2)}} × √{{size-2}} / √(1 − {{number(correlation,2)}}²) = **{{number(tStatistic,2)}}**. The test has n − 2 degrees of freedom; using n overstates the statistic.
    difficulty: 2

- id: cfa-qm-regression-intercept
  variantCount: 50
  parameters: {covariance: {min: 12, max: 36, step: 1}, variance: {values: [16, 20, 25, 40]}, meanX: {min: 2, max: 5, step: 0.5}, meanY: {min: 9, max: 16, step: 0.5}}
  derived: {slope: covariance/variance, regressionIntercept: meanY-slope*meanX}
  example: {parameters: {covariance: 30, variance: 20, meanX: 4, meanY: 10}, expected: '4.00'}
  questions:
  - stem: "The covariance of X and Y is {{covariance}} and the variance of X is {{variance}}. The means of X and Y are {{number(meanX,1)}} and {{number(meanY,1)}}. The intercept of the least squares regression of Y on X is closest to:"
    correct: '{{number(regressionIntercept,2)}}'
    distractors: ['{{number(meanY+slope*meanX,2)}}', '{{number(meanX-slope*meanY,2)}}', '{{number(meanY-meanX/slope,2)}}']
    explanation: Slope = {{covariance}}/{{variance}} = {{number(slope,4)}}. Intercept = {{number(meanY,1)}} − {{number(slope,4)}} × {{number(meanX,1)}} = **{{number(regressionIntercept,2)}}**. Adding the slope term gives a line that misses the point of means.
    difficulty: 2

- id: cfa-qm-r-squared
  variantCount: 50
  parameters: {explained: {min: 120, max: 400, step: 5}, residual: {min: 30, max: 110, step: 5}}
  derived: {rSquared: explained/(explained+residual)}
  example: {parameters: {explained: 300, residual: 100}, expected: '0.750'}
  questions:
  - stem: "A simple linear regression has a regression sum of squares of {{explained}} and a sum of squared errors of {{residual}}. Its coefficient of determination is closest to:"
    correct: '{{number(rSquared,3)}}'
    distractors: ['{{number(1-rSquared,3)}}', '{{number(sqrt(rSquared),3)}}', '{{number(1-residual/explained,3)}}']
    explanation: R² = {{explained}} / ({{explained}} + {{residual}}) = **{{number(rSquared,3)}}**. Its square root is the absolute correlation, not the share of variation explained.
    difficulty: 1

- id: cfa-qm-standard-error-of-estimate
  variantCount: 50
  parameters: {total: {min: 300, max: 600, step: 10}, explained: {min: 120, max: 280, step: 10}, size: {min: 12, max: 32, step: 1}}
  derived: {residual: total-explained, standardErrorOfEstimate: sqrt(residual/(size-2))}
  example: {parameters: {total: 380, explained: 200, size: 22}, expected: '3.00'}
  questions:
  - stem: "A simple linear regression on {{size}} observations has a total sum of squares of {{total}} and a regression sum of squares of {{explained}}. The standard error of the estimate is closest to:"
    correct: '{{number(standardErrorOfEstimate,2)}}'
    distractors: ['{{number(standardErrorOfEstimate**2,2)}}', '{{number(sqrt(residual),2)}}', '{{number(sqrt(total/(size-2)),2)}}']
    explanation: SSE = {{total}} − {{explained}} = {{residual}}, so the standard error is √({{residual}}/{{size-2}}) = **{{number(standardErrorOfEstimate,2)}}**. Omitting the square root gives the mean square error.
    difficulty: 2

- id: cfa-qm-regression-f-statistic
  variantCount: 50
  parameters: {explained: {min: 40, max: 160, step: 5}, residual: {min: 170, max: 400, step: 10}, size: {min: 18, max: 50, step: 1}}
  derived: {regressionFStatistic: explained*(size-2)/residual}
  example: {parameters: {explained: 100, residual: 200, size: 32}, expected: '15.00'}
  questions:
  - stem: "A simple linear regression on {{size}} observations has a regression sum of squares of {{explained}} and a sum of squared errors of {{residual}}. Its F-statistic is closest to:"
    correct: '{{number(regressionFStatistic,2)}}'
    distractors: ['{{number(sqrt(regressionFStatistic),2)}}', '{{number(regressionFStatistic/2,2)}}', '{{number(explained*(size-2)/(residual+explained),2)}}']
    explanation: F = MSR/MSE = ({{explained}}/1) / ({{residual}}/{{size-2}}) = **{{number(regressionFStatistic,2)}}**. The numerator has one degree of freedom; counting the intercept as a second halves the statistic.
    difficulty: 2
