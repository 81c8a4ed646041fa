exam: CFA
part: portfolioManagement
templates:
- id: cfa-pm-expected-return
  variantCount: 50
  parameters: {shares: {min: 200, max: 600, step: 20}, bonds: {min: 100, max: 300, step: 20}, cash: {min: 20, max: 80, step: 10}, shareReturn: {min: 7, max: 12, step: 0.5}, bondReturn: {min: 3, max: 5, step: 0.5}}
  derived: {gain: shares*shareReturn+bonds*bondReturn+2*cash, expectedReturn: gain/(shares+bonds+cash)}
  example: {parameters: {shares: 300, bonds: 160, cash: 40, shareReturn: 10, bondReturn: 4}, expected: 7.44%}
  questions:
  - stem: "In EUR thousands, a client holds {{shares}} in shares, {{bonds}} in bonds and {{cash}} in cash, with expected returns of {{number(shareReturn,1)}}%, {{number(bondReturn,1)}}% and 2.0%. The portfolio's expected return is closest to:"
    correct: '{{number(expectedReturn,2)}}%'
    distractors: ['{{number((shareReturn+bondReturn+2)/3,2)}}%', '{{number((gain-2*cash)/(shares+bonds),2)}}%', '{{number(gain/(shares+bonds),2)}}%']
    explanation: ({{shares}} × {{number(shareReturn,1)}}% + {{bonds}} × {{number(bondReturn,1)}}% + {{cash}} × 2%) / {{shares+bonds+cash}} = **{{number(expectedReturn,2)}}%**. A simple average ignores the size of each holding.
    difficulty: 1

- id: cfa-pm-two-asset-risk
  variantCount: 50
  parameters: {weight: {min: 0.3, max: 0.7, step: 0.05}, sdA: {min: 16, max: 30, step: 1}, sdB: {min: 8, max: 15, step: 1}, correlation: {min: 0.2, max: 0.6, step: 0.1}}
  derived: {weightedSdA: weight*sdA, weightedSdB: (1-weight)*sdB, twoAssetRisk: sqrt(weightedSdA*weightedSdA+weightedSdB*weightedSdB+2*weightedSdA*weightedSdB*correlation)}
  example: {parameters: {weight: 0.5, sdA: 20, sdB: 10, correlation: 0.5}, expected: 13.23%}
  questions:
  - stem: "A portfolio has {{percent(weight,0)}} in an asset with a standard deviation of {{sdA}}% and the rest in one with {{sdB}}%. Their correlation is {{number(correlation,1)}}. The portfolio's standard deviation is closest to:"
    correct: '{{number(twoAssetRisk,2)}}%'
    distractors: ['{{number(weightedSdA+weightedSdB,2)}}%', '{{number(sqrt(weightedSdA*weightedSdA+weightedSdB*weightedSdB),2)}}%', '{{number(sqrt(weightedSdA*weightedSdA+weightedSdB*weightedSdB+weightedSdA*weightedSdB*correlation),2)}}%']
    explanation: The weighted deviations are {{number(weightedSdA,2)}} and {{number(weightedSdB,2)}}. √({{number(weightedSdA,2)}}² + {{number(weightedSdB,2)}}² + 2 × {{number(correlation,1)}} × {{number(weightedSdA,2)}} × {{number(weightedSdB,2)}}) = **{{number(twoAssetRisk,2)}}%**. Their plain sum holds only for a correlation of +1.
    difficulty: 2

- id: cfa-pm-minimum-variance-weight
  variantCount: 50
  parameters: {sdA: {min: 18, max: 32, step: 1}, sdB: {min: 8, max: 16, step: 1}}
  derived: {weight: sdB**2/(sdA**2+sdB**2)}
  example: {parameters: {sdA: 20, sdB: 10}, expected: 20.0%}
  questions:
  - stem: "Two uncorrelated assets have standard deviations of {{sdA}}% and {{sdB}}%. The weight of the riskier asset in their minimum-variance portfolio is closest to:"
    correct: '{{percent(weight,1)}}'
    distractors: ['{{percent(1-weight,1)}}', '{{percent(sdB/(sdA+sdB),1)}}', '{{percent(sdA/(sdA+sdB),1)}}']
    explanation: With zero correlation, the weight is {{sdB}}² / ({{sdA}}² + {{sdB}}²) = **{{percent(weight,1)}}**. Using standard deviations rather than variances fits a correlation of −1.
    difficulty: 3

- id: cfa-pm-utility
  variantCount: 50
  parameters: {expectedReturn: {min: 0.08, max: 0.14, step: 0.005}, deviation: {min: 0.12, max: 0.22, step: 0.01}, aversion: {min: 3, max: 5, step: 0.5}}
  derived: {penalty: aversion*deviation**2/2, utility: expectedReturn-penalty}
  constraints: [utility > 0.005]
  example: {parameters: {expectedReturn: 0.1, deviation: 0.2, aversion: 3}, expected: '0.0400'}
  questions:
  - stem: "A portfolio has an expected return of {{percent(expectedReturn,1)}} and a standard deviation of {{percent(deviation,0)}}. With returns in decimals, its mean-variance utility for a risk aversion coefficient of {{number(aversion,1)}} is closest to:"
    correct: '{{number(utility,4)}}'
    distractors: ['{{number(expectedReturn-2*penalty,4)}}', '{{number(expectedReturn+penalty,4)}}', '{{number(expectedReturn-deviation**2/2,4)}}']
    explanation: U = {{number(expectedReturn,3)}} − ½ × {{number(aversion,1)}} × {{number(deviation,2)}}² = **{{number(utility,4)}}**. Omitting the ½ doubles the penalty for risk.
    difficulty: 1

- id: cfa-pm-capital-market-line
  variantCount: 50
  parameters: {riskFree: {min: 2, max: 4, step: 0.5}, market: {min: 8, max: 12, step: 0.5}, marketSd: {min: 16, max: 22, step: 1}, deviation: {min: 8, max: 14, step: 1}}
  derived: {capitalMarketLine: riskFree+(market-riskFree)*deviation/marketSd}
  example: {parameters: {riskFree: 2, market: 10, marketSd: 20, deviation: 10}, expected: 6.00%}
  questions:
  - stem: "The risk-free rate is {{number(riskFree,1)}}%. The market has an expected return of {{number(market,1)}}% and a standard deviation of {{marketSd}}%. A portfolio on the capital market line with a standard deviation of {{deviation}}% has an expected return closest to:"
    correct: '{{number(capitalMarketLine,2)}}%'
    distractors: ['{{number(capitalMarketLine-riskFree,2)}}%', '{{number(riskFree+market*deviation/marketSd,2)}}%', '{{number(market*deviation/marketSd,2)}}%']
    explanation: "{{number(riskFree,1)}} + ({{number(market,1)}} − {{number(riskFree,1)}}) × {{deviation}}/{{marketSd}} = **{{number(capitalMarketLine,2)}}%**. The slope uses the market's excess return, not its total return."
    difficulty: 2

- id: cfa-pm-borrowing-portfolio
  variantCount: 50
  parameters: {borrowed: {min: 0.2, max: 0.7, step: 0.05}, market: {min: 8, max: 13, step: 0.5}, lending: {min: 2, max: 3, step: 0.5}, borrowing: {min: 4, max: 6, step: 0.5}}
  derived: {leveragedReturn: (1+borrowed)*market-borrowed*borrowing}
  example: {parameters: {borrowed: 0.5, market: 10, lending: 2, borrowing: 4}, expected: 13.00%}
  questions:
  - stem: "An investor can lend at {{number(lending,1)}}% and borrow at {{number(borrowing,1)}}%. She invests {{percent(1+borrowed,0)}} of her wealth in the market, whose expected return is {{number(market,1)}}%. Her expected return is closest to:"
    correct: '{{number(leveragedReturn,2)}}%'
    distractors: ['{{number((1+borrowed)*market-borrowed*lending,2)}}%', '{{number((1+borrowed)*market,2)}}%', '{{number((1+borrowed)*market+borrowed*borrowing,2)}}%']
    explanation: "{{number(1+borrowed,2)}} × {{number(market,1)}}% − {{number(borrowed,2)}} × {{number(borrowing,1)}}% = **{{number(leveragedReturn,2)}}%**. Beyond the market portfolio the borrowing rate applies, not the lending rate."
    difficulty: 2

- id: cfa-pm-beta
  variantCount: 50
  parameters: {correlation: {min: 0.4, max: 0.85, step: 0.05}, deviation: {min: 24, max: 42, step: 1}, marketSd: {min: 14, max: 20, step: 1}}
  derived: {beta: correlation*deviation/marketSd}
  example: {parameters: {correlation: 0.6, deviation: 30, marketSd: 15}, expected: '1.20'}
  questions:
  - stem: "A share has a standard deviation of {{deviation}}% and a correlation of {{number(correlation,2)}} with the market, whose standard deviation is {{marketSd}}%. Its beta is closest to:"
    correct: '{{number(beta,2)}}'
    distractors: ['{{number(correlation*marketSd/deviation,2)}}', '{{number(deviation/marketSd,2)}}', '{{number(beta*deviation/marketSd,2)}}']
    explanation: Beta = {{number(correlation,2)}} × {{deviation}}/{{marketSd}} = **{{number(beta,2)}}**. The market's deviation goes in the denominator; inverting the ratio understates beta.
    difficulty: 1

- id: cfa-pm-capm
  variantCount: 50
  parameters: {riskFree: {min: 2, max: 4, step: 0.25}, market: {min: 8, max: 12, step: 0.5}, beta: {min: 0.6, max: 1.8, step: 0.05}}
  derived: {requiredReturn: riskFree+beta*(market-riskFree)}
  example: {parameters: {riskFree: 3, market: 9, beta: 1.2}, expected: 10.20%}
  questions:
  - stem: "The risk-free rate is {{number(riskFree,2)}}% and the expected market return is {{number(market,1)}}%. Under the CAPM, the required return on a share with a beta of {{number(beta,2)}} is closest to:"
    correct: '{{number(requiredReturn,2)}}%'
    distractors: ['{{number(riskFree+beta*market,2)}}%', '{{number(requiredReturn-riskFree,2)}}%', '{{number(beta*market,2)}}%']
    explanation: "{{number(riskFree,2)}} + {{number(beta,2)}} × ({{number(market,1)}} − {{number(riskFree,2)}}) = **{{number(requiredReturn,2)}}%**. Beta multiplies the market risk premium, not the market return."
    difficulty: 1

- id: cfa-pm-portfolio-beta
  variantCount: 50
  parameters: {weightA: {min: 0.4, max: 0.6, step: 0.05}, weightB: {min: 0.15, max: 0.3, step: 0.05}, betaA: {min: 1.1, max: 1.7, step: 0.1}, betaB: {min: 0.5, max: 0.9, step: 0.1}}
  derived: {beta: weightA*betaA+weightB*betaB}
  constraints: ['abs(beta-(betaA+betaB)/3) > 0.02']
  example: {parameters: {weightA: 0.5, weightB: 0.3, betaA: 1.4, betaB: 0.8}, expected: '0.940'}
  questions:
  - stem: "A portfolio has {{percent(weightA,0)}} in a share with a beta of {{number(betaA,1)}}, {{percent(weightB,0)}} in a share with a beta of {{number(betaB,1)}} and the rest in the risk-free asset. Its beta is closest to:"
    correct: '{{number(beta,3)}}'
    distractors: ['{{number(beta/(weightA+weightB),3)}}', '{{number(beta+1-weightA-weightB,3)}}', '{{number((betaA+betaB)/3,3)}}']
    explanation: "{{number(weightA,2)}} × {{number(betaA,1)}} + {{number(weightB,2)}} × {{number(betaB,1)}} = **{{number(beta,3)}}**. The risk-free asset has a beta of zero, not one."
    difficulty: 1

- id: cfa-pm-sharpe-ratio
  variantCount: 50
  parameters: {actual: {min: 8, max: 16, step: 0.5}, riskFree: {min: 2, max: 4, step: 0.5}, deviation: {min: 12, max: 24, step: 1}, market: {min: 5, max: 7, step: 0.5}}
  derived: {ratio: (actual-riskFree)/deviation}
  example: {parameters: {actual: 12, riskFree: 2, deviation: 20, market: 6}, expected: '0.500'}
  questions:
  - stem: "A fund returns {{number(actual,1)}}% with a standard deviation of {{deviation}}%. The market returns {{number(market,1)}}% and the risk-free rate is {{number(riskFree,1)}}%. The fund's Sharpe ratio is closest to:"
    correct: '{{number(ratio,3)}}'
    distractors: ['{{number(actual/deviation,3)}}', '{{number((actual-market)/deviation,3)}}', '{{number((market-riskFree)/deviation,3)}}']
    explanation: ({{number(actual,1)}} − {{number(riskFree,1)}}) / {{deviation}} = **{{number(ratio,3)}}**. The excess return is measured over the risk-free rate, not over the market.
    difficulty: 1

- id: cfa-pm-treynor-ratio
  variantCount: 50
  parameters: {actual: {min: 8, max: 16, step: 0.5}, riskFree: {min: 2, max: 4, step: 0.5}, beta: {min: 0.6, max: 1.5, step: 0.05}, deviation: {min: 18, max: 28, step: 1}}
  derived: {ratio: (actual-riskFree)/100/beta}
  example: {parameters: {actual: 12, riskFree: 2, beta: 1.25, deviation: 20}, expected: '0.0800'}
  questions:
  - stem: "A fund returns {{number(actual,1)}}% with a beta of {{number(beta,2)}} and a standard deviation of {{deviation}}%. The risk-free rate is {{number(riskFree,1)}}%. With returns in decimals, its Treynor ratio is closest to:"
    correct: '{{number(ratio,4)}}'
    distractors: ['{{number((actual-riskFree)/deviation,4)}}', '{{number(actual/100/beta,4)}}', '{{number(ratio*beta*beta,4)}}']
    explanation: "{{number((actual-riskFree)/100,3)}} / {{number(beta,2)}} = **{{number(ratio,4)}}**, the excess return per unit of beta. Dividing by the standard deviation gives the Sharpe ratio."
    difficulty: 1

- id: cfa-pm-jensen-alpha
  variantCount: 50
  parameters: {actual: {min: 10, max: 17, step: 0.1}, riskFree: {min: 2, max: 4, step: 0.5}, market: {min: 8, max: 11, step: 0.5}, beta: {min: 0.7, max: 1.5, step: 0.1}}
  derived: {required: riskFree+beta*(market-riskFree), alpha: actual-required}
  constraints: [abs(alpha) > 0.2]
  example: {parameters: {actual: 13, riskFree: 3, market: 9, beta: 1.2}, expected: 2.80%}
  questions:
  - stem: "A fund with a beta of {{number(beta,1)}} returns {{number(actual,1)}}%. The market returns {{number(market,1)}}% and the risk-free rate is {{number(riskFree,1)}}%. Jensen's alpha is closest to:"
    correct: '{{number(alpha,2)}}%'
    distractors: ['{{number(actual-market,2)}}%', '{{number(alpha+riskFree,2)}}%', '{{number(actual-riskFree-beta*market,2)}}%']
    explanation: Alpha = {{number(actual,1)}} − [{{number(riskFree,1)}} + {{number(beta,1)}} × {{number(market-riskFree,1)}}] = **{{number(alpha,2)}}%**. Simply subtracting the market return makes no adjustment for beta.
    difficulty: 2

- id: cfa-pm-m-squared
  variantCount: 50
  parameters: {actual: {min: 11, max: 18, step: 0.5}, riskFree: {min: 2, max: 4, step: 0.5}, deviation: {min: 20, max: 30, step: 1}, marketSd: {min: 13, max: 18, step: 1}}
  derived: {mSquared: riskFree+(actual-riskFree)*marketSd/deviation}
  example: {parameters: {actual: 12, riskFree: 2, deviation: 25, marketSd: 15}, expected: 8.00%}
  questions:
  - stem: "A fund returns {{number(actual,1)}}% with a standard deviation of {{deviation}}%. The market's standard deviation is {{marketSd}}% and the risk-free rate is {{number(riskFree,1)}}%. The fund's M², expressed as its total return at the market's level of risk, is closest to:"
    correct: '{{number(mSquared,2)}}%'
    distractors: ['{{number(mSquared-riskFree,2)}}%', '{{number(actual*marketSd/deviation,2)}}%', '{{number(riskFree+(actual-riskFree)*deviation/marketSd,2)}}%']
    explanation: M² = {{number(riskFree,1)}} + {{number(actual-riskFree,1)}} × {{marketSd}}/{{deviation}} = **{{number(mSquared,2)}}%**. Only the excess return scales with risk, so scaling the whole return is wrong.
    difficulty: 3

- id: cfa-pm-nonsystematic-risk
  variantCount: 50
  parameters: {deviation: {min: 28, max: 45, step: 1}, beta: {min: 0.7, max: 1.3, step: 0.1}, marketSd: {min: 14, max: 20, step: 1}}
  derived: {systematic: beta*marketSd, nonsystematicRisk: sqrt(deviation**2-systematic**2)}
  example: {parameters: {deviation: 30, beta: 1.2, marketSd: 15}, expected: 24.00%}
  questions:
  - stem: "A share has a total standard deviation of {{deviation}}% and a beta of {{number(beta,1)}}. The market's standard deviation is {{marketSd}}%. In the market model, the share's nonsystematic standard deviation is closest to:"
    correct: '{{number(nonsystematicRisk,2)}}%'
    distractors: ['{{number(deviation-systematic,2)}}%', '{{number(systematic,2)}}%', '{{number(sqrt(deviation**2-beta*marketSd**2),2)}}%']
    explanation: √[{{deviation}}² − ({{number(beta,1)}} × {{marketSd}})²] = **{{number(nonsystematicRisk,2)}}%**. Variances add up; standard deviations cannot be subtracted directly.
    difficulty: 3

- id: cfa-pm-equal-weight-risk
  variantCount: 50
  parameters: {deviation: {min: 22, max: 40, step: 1}, correlation: {min: 0.2, max: 0.5, step: 0.05}, size: {values: [5, 8, 10, 15, 20]}}
  derived: {equalWeightRisk: deviation*sqrt((1+(size-1)*correlation)/size)}
  example: {parameters: {deviation: 30, correlation: 0.2, size: 5}, expected: 18.00%}
  questions:
  - stem: "An equally weighted portfolio holds {{size}} shares, each with a standard deviation of {{deviation}}%. Every pairwise correlation is {{number(correlation,2)}}. The portfolio's standard deviation is closest to:"
    correct: '{{number(equalWeightRisk,2)}}%'
    distractors: ['{{number(deviation/sqrt(size),2)}}%', '{{number(deviation*sqrt(correlation),2)}}%', '{{number(deviation*correlation,2)}}%']
    explanation: "{{deviation}} × √[(1 + {{size-1}} × {{number(correlation,2)}})/{{size}}] = **{{number(equalWeightRisk,2)}}%**. Dividing by √{{size}} assumes that the shares are uncorrelated."
    difficulty: 3

- id: cfa-pm-value-at-risk
  variantCount: 50
  parameters: {size: {min: 20, max: 200, step: 5}, expectedReturn: {min: 0.04, max: 0.09, step: 0.01}, deviation: {min: 0.1, max: 0.2, step: 0.01}}
  derived: {loss: size*(1.65*deviation-expectedReturn)}
  example: {parameters: {size: 100, expectedReturn: 0.06, deviation: 0.2}, expected: EUR 27.00 million}
  questions:
  - stem: "A EUR {{size}} million portfolio has normal annual returns with a mean of {{percent(expectedReturn,0)}} and a standard deviation of {{percent(deviation,0)}}. Using z = 1.65, its one-year 5% value at risk, as a loss from today's value, is closest to:"
    correct: EUR {{number(loss,2)}} million
    distractors: ['EUR {{number(size*1.65*deviation,2)}} million', 'EUR {{number(size*(1.65*deviation+expectedReturn),2)}} million', 'EUR {{number(size*1.65*(deviation-expectedReturn),2)}} million']
    explanation: VaR = {{size}} × (1.65 × {{percent(deviation,0)}} − {{percent(expectedReturn,0)}}) = **EUR {{number(loss,2)}} million**. Ignoring the mean measures the shortfall from the expected value rather than from today's.
    difficulty: 2

- id: cfa-pm-rebalancing-trade
  variantCount: 50
  parameters: {size: {min: 200000, max: 900000, step: 20000}, weight: {values: [0.4, 0.6, 0.7]}, rise: {min: 0.1, max: 0.3, step: 0.01}}
  derived: {gain: size*weight*rise, trade: gain*(1-weight)}
  example: {parameters: {size: 500000, weight: 0.6, rise: 0.2}, expected: 'EUR 24,000'}
  questions:
  - stem: "A EUR {{number(size,0)}} portfolio starts at its target of {{percent(weight,0)}} equities and {{percent(1-weight,0)}} bonds. Equities rise {{percent(rise,0)}} and bonds are unchanged. The equities to sell and reinvest in bonds to restore the target are closest to:"
    correct: EUR {{number(trade,0)}}
    distractors: ['EUR {{number(gain,0)}}', 'EUR {{number(gain*weight,0)}}', 'EUR {{number(size*rise,0)}}']
    explanation: "{{number(size*weight+gain,0)}} − {{percent(weight,0)}} × {{number(size+gain,0)}} = **EUR {{number(trade,0)}}**. Selling the whole gain overshoots because the target applies to a larger portfolio."
    difficulty: 2

- id: cfa-pm-required-return
  variantCount: 50
  parameters: {spending: {min: 0.025, max: 0.05, step: 0.0025}, inflation: {min: 0.015, max: 0.035, step: 0.005}, tax: {min: 0.2, max: 0.35, step: 0.05}}
  derived: {net: (1+spending)*(1+inflation)-1, requiredReturn: net/(1-tax)}
  example: {parameters: {spending: 0.04, inflation: 0.025, tax: 0.25}, expected: 8.80%}
  questions:
  - stem: "A client needs a real after-tax return of {{percent(spending,2)}}. Inflation is {{percent(inflation,1)}} and the entire nominal return is taxed at {{percent(tax,0)}}. With compounding, the required nominal pretax return is closest to:"
    correct: '{{percent(requiredReturn,2)}}'
    distractors: ['{{percent(net,2)}}', '{{percent(net*(1+tax),2)}}', '{{percent((1+spending/(1-tax))*(1+inflation)-1,2)}}']
    explanation: ({{number(1+spending,4)}} × {{number(1+inflation,3)}} − 1) / {{number(1-tax,2)}} = **{{percent(requiredReturn,2)}}**. Grossing up only the real return forgets that the inflation component is taxed too.
    difficulty: 3
