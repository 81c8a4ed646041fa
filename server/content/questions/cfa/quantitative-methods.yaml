exam: CFA
part: quantitativeMethods
questions:
  - id: cfa-quantitative-methods-001
    stem: >-
      Two bonds are identical except that one is hard to sell quickly at fair value. Its extra yield is a:
    correct: Liquidity premium
    distractors:
      - Default risk premium
      - Maturity premium
      - Premium for expected inflation
    explanation: >-
      Investors require compensation for the cost of selling in a hurry. Default risk is the same for both
      bonds here.
    difficulty: 1
  - id: cfa-quantitative-methods-002
    stem: >-
      When annual returns vary, their geometric mean is:
    correct: Below their arithmetic mean
    distractors:
      - Above their arithmetic mean
      - Equal to their arithmetic mean
      - Equal to their median
    explanation: >-
      Volatility drags compound growth below the simple average. The two means are equal only when all returns
      are the same.
    difficulty: 1
  - id: cfa-quantitative-methods-003
    stem: >-
      An investor spends the same sum on a stock each month. Her average cost per share is the prices':
    correct: Harmonic mean
    distractors:
      - Arithmetic mean
      - Geometric mean
      - Median
    explanation: >-
      A fixed sum buys more shares at low prices, which the harmonic mean captures. The arithmetic mean would
      apply to a fixed number of shares.
    difficulty: 2
  - id: cfa-quantitative-methods-004
    stem: >-
      The time-weighted return is preferred for judging a manager because it:
    correct: Removes the effect of clients' deposits and withdrawals
    distractors:
      - Gives more weight to periods with more assets
      - Adjusts for the risk taken
      - Equals the internal rate of return
    explanation: >-
      Managers usually do not control external cash flows. Weighting periods by the money invested describes
      the money-weighted return.
    difficulty: 2
  - id: cfa-quantitative-methods-005
    stem: >-
      After a good year, a client makes a large deposit just before a bad one. Her money-weighted return is:
    correct: Below the time-weighted return
    distractors:
      - Above the time-weighted return
      - Equal to the time-weighted return
      - Equal to the first year's return
    explanation: >-
      More money was exposed to the bad year, which therefore counts more. The time-weighted return ignores
      the size of the account.
    difficulty: 3
  - id: cfa-quantitative-methods-006
    stem: >-
      Continuously compounded returns are convenient because, across periods, they:
    correct: Can simply be added
    distractors:
      - Are always positive
      - Exceed holding period returns
      - Have no variance
    explanation: >-
      The logarithm of a product is the sum of the logarithms. They never exceed the corresponding holding
      period returns.
    difficulty: 2
  - id: cfa-quantitative-methods-007
    stem: >-
      At a positive interest rate, an annuity due is worth more than a comparable ordinary annuity because:
    correct: Each payment arrives one period earlier
    distractors:
      - It includes one additional payment at the end
      - Its payments grow over time
      - It lasts forever
    explanation: >-
      Each payment is discounted for one period less. The number of payments is the same.
    difficulty: 1
  - id: cfa-quantitative-methods-008
    stem: >-
      Two strategies deliver identical cash flows on the same dates but have different prices. By cash flow
      additivity:
    correct: An arbitrage opportunity exists
    distractors:
      - The dearer one must be less risky
      - The cheaper one must have a longer maturity
      - Both can be correctly priced
    explanation: >-
      Buying the cheap strategy and selling the dear one locks in a gain. Identical cash flows leave no
      difference in risk to explain the gap.
    difficulty: 2
  - id: cfa-quantitative-methods-009
    stem: >-
      Which statistic is least affected by one extreme observation?
    correct: Median
    distractors:
      - Arithmetic mean
      - Range
      - Standard deviation
    explanation: >-
      The median depends only on the middle of the ranked data. The mean is pulled toward any outlier.
    difficulty: 1
  - id: cfa-quantitative-methods-010
    stem: >-
      In a typical unimodal distribution with positive skew:
    correct: Mode < median < mean
    distractors:
      - Mean < median < mode
      - Median < mean < mode
      - Mean = median = mode
    explanation: >-
      The long right tail pulls the mean up the most. The reverse order indicates negative skew.
    difficulty: 2
  - id: cfa-quantitative-methods-011
    stem: >-
      Returns have positive excess kurtosis. A model that assumes normality will tend to:
    correct: Underestimate the frequency of extreme returns
    distractors:
      - Overestimate the frequency of extreme returns
      - Underestimate the mean return
      - Overestimate the median return
    explanation: >-
      Positive excess kurtosis means fatter tails than the normal distribution. It says nothing about the
      level of the mean.
    difficulty: 2
  - id: cfa-quantitative-methods-012
    stem: >-
      A winsorized mean deals with outliers by:
    correct: Replacing them with less extreme values
    distractors:
      - Removing them from the sample altogether
      - Giving them double weight
      - Taking their logarithms
    explanation: >-
      Extreme values are reset to chosen percentile limits. Discarding them gives a trimmed mean.
    difficulty: 2
  - id: cfa-quantitative-methods-013
    stem: >-
      Which statistic measures risk per unit of mean return?
    correct: Coefficient of variation
    distractors:
      - Sharpe ratio
      - Mean absolute deviation
      - Correlation coefficient
    explanation: >-
      It divides standard deviation by the mean. The Sharpe ratio runs the other way, measuring excess return
      per unit of risk.
    difficulty: 1
  - id: cfa-quantitative-methods-014
    stem: >-
      An investor cares only about returns that fall below 3%. The most relevant risk measure is:
    correct: Target downside deviation
    distractors:
      - Standard deviation
      - Interquartile range
      - Mean absolute deviation around the mean
    explanation: >-
      It counts only shortfalls from the target. Standard deviation also treats large gains as risk.
    difficulty: 2
  - id: cfa-quantitative-methods-015
    stem: >-
      A correlation of zero between two variables shows that they:
    correct: Have no linear relationship
    distractors:
      - Are statistically independent
      - Have equal variances
      - Move in opposite directions
    explanation: >-
      Correlation measures only linear association. The variables could still be strongly related in a
      nonlinear way.
    difficulty: 2
  - id: cfa-quantitative-methods-016
    stem: >-
      Events A and B are independent when:
    correct: The probability of A is the same whether or not B occurs
    distractors:
      - They cannot occur together
      - Their probabilities add up to one
      - They have the same probability
    explanation: >-
      Independence means that one event carries no information about the other. Events that cannot occur
      together are mutually exclusive.
    difficulty: 1
  - id: cfa-quantitative-methods-017
    stem: >-
      A warning signal is more common among borrowers that default than among those that do not. On seeing it,
      an analyst using Bayes' formula:
    correct: Raises the default probability above its prior
    distractors:
      - Sets the default probability to one
      - Leaves the default probability at its prior
      - Ignores the prior default rate
    explanation: >-
      Evidence that is likelier under default shifts belief toward default. The prior still matters, so a rare
      event may remain unlikely.
    difficulty: 3
  - id: cfa-quantitative-methods-018
    stem: >-
      An analyst weights a stock's expected return in each of three exhaustive, exclusive scenarios by the
      scenario's probability. The sum is the:
    correct: Unconditional expected return
    distractors:
      - Most likely return
      - Posterior probability
      - Variance of the conditional returns
    explanation: >-
      The total probability rule combines conditional expectations into an overall one. The result need not
      match the most likely outcome or any outcome.
    difficulty: 2
  - id: cfa-quantitative-methods-019
    stem: >-
      As an equally weighted portfolio grows to hold very many stocks, its variance approaches:
    correct: The average covariance between the stocks
    distractors:
      - Zero
      - The average variance of the individual stocks
      - The lowest individual variance
    explanation: >-
      Individual variances are diversified away while the covariances remain. Variance would approach zero
      only if average covariance were zero.
    difficulty: 2
  - id: cfa-quantitative-methods-020
    stem: >-
      Roy's safety-first criterion selects the portfolio with the:
    correct: Lowest chance of a return below a threshold
    distractors:
      - Lowest standard deviation of returns overall
      - Highest expected return
      - Highest beta
    explanation: >-
      With normal returns, maximizing the safety-first ratio minimizes shortfall probability. The least
      volatile portfolio may earn too little to clear the threshold.
    difficulty: 2
  - id: cfa-quantitative-methods-021
    stem: >-
      The lognormal distribution is used to model share prices because it:
    correct: Cannot take negative values
    distractors:
      - Is symmetric around its mean
      - Has a long left tail
      - Has a fixed upper limit
    explanation: >-
      Prices are bounded by zero but can rise without limit. The distribution is skewed to the right rather
      than symmetric.
    difficulty: 2
  - id: cfa-quantitative-methods-022
    stem: >-
      A limitation of Monte Carlo simulation is that:
    correct: Its results depend on the assumed distributions
    distractors:
      - It can use only outcomes seen in the past
      - It cannot value path-dependent securities
      - It handles only one risk factor
    explanation: >-
      The output is only as good as the model and inputs. Being confined to past observations is a limit of
      historical methods.
    difficulty: 2
  - id: cfa-quantitative-methods-023
    stem: >-
      The bootstrap estimates a statistic's sampling distribution by:
    correct: Resampling the observed data with replacement
    distractors:
      - Leaving out one observation at a time
      - Drawing from an assumed normal distribution
      - Collecting many new samples from the population
    explanation: >-
      It treats the sample as the population and draws from it repeatedly. Omitting one observation at a time
      is the jackknife.
    difficulty: 2
  - id: cfa-quantitative-methods-024
    stem: >-
      An analyst groups bonds by rating and maturity and then draws randomly from every group. This is:
    correct: Stratified random sampling
    distractors:
      - Cluster sampling
      - Simple random sampling
      - Convenience sampling
    explanation: >-
      Every subgroup is represented in the sample. Cluster sampling would select only some of the groups.
    difficulty: 2
  - id: cfa-quantitative-methods-025
    stem: >-
      For large random samples from a skewed population with finite variance, the central limit theorem says
      that:
    correct: The sample mean is approximately normally distributed
    distractors:
      - The observations become normally distributed
      - The sample variance approaches zero
      - The sample mean equals the population mean
    explanation: >-
      The theorem concerns the distribution of the mean across samples. The individual observations remain
      skewed.
    difficulty: 2
  - id: cfa-quantitative-methods-026
    stem: >-
      To halve the standard error of a sample mean, the sample size must be:
    correct: Multiplied by four
    distractors:
      - Doubled
      - Halved
      - Multiplied by eight
    explanation: >-
      Standard error falls with the square root of sample size. Doubling the sample reduces it by only about
      29%.
    difficulty: 2
  - id: cfa-quantitative-methods-027
    stem: >-
      A Type I error consists of:
    correct: Rejecting a true null hypothesis
    distractors:
      - Failing to reject a false null hypothesis
      - Rejecting a false null hypothesis
      - Choosing too small a sample
    explanation: >-
      It is a false positive, whose probability is the significance level. Missing a false null is a Type II
      error.
    difficulty: 1
  - id: cfa-quantitative-methods-028
    stem: >-
      With sample size unchanged, lowering the significance level from 5% to 1%:
    correct: Reduces the power of the test
    distractors:
      - Increases the power of the test
      - Makes a Type II error less likely
      - Makes a Type I error more likely
    explanation: >-
      A stricter threshold makes all rejections rarer, including correct ones. Type II errors therefore become
      more likely.
    difficulty: 3
  - id: cfa-quantitative-methods-029
    stem: >-
      A test gives a p-value of 0.03. The null hypothesis is:
    correct: Rejected at the 5% level but not at 1%
    distractors:
      - Rejected at the 1% level but not at 5%
      - Rejected at both the 1% and 5% levels
      - True with a probability of 3%
    explanation: >-
      The null is rejected when the p-value is below the significance level. A p-value is not the probability
      that the null is true.
    difficulty: 2
  - id: cfa-quantitative-methods-030
    stem: >-
      A researcher wants evidence that a strategy's mean excess return is positive. The null hypothesis should
      be that the mean is:
    correct: Less than or equal to zero
    distractors:
      - Greater than zero
      - Different from zero
      - Equal to the observed sample mean
    explanation: >-
      The claim to be supported goes in the alternative hypothesis. The null is its complement and includes
      equality.
    difficulty: 2
  - id: cfa-quantitative-methods-031
    stem: >-
      To compare the mean returns of the same 30 funds before and after a rule change, use a:
    correct: Paired comparisons t-test
    distractors:
      - Pooled t-test for independent samples
      - Chi-square test of variance
      - Test of equal variances
    explanation: >-
      The two observations on each fund are related, so their differences are tested. A pooled test wrongly
      assumes independent samples.
    difficulty: 2
  - id: cfa-quantitative-methods-032
    stem: >-
      Which statistic tests whether two independent normal populations have equal variances?
    correct: F-statistic
    distractors:
      - Chi-square statistic
      - t-statistic
      - z-statistic
    explanation: >-
      The ratio of two sample variances follows an F-distribution under the null. Chi-square tests a single
      variance against a stated value.
    difficulty: 2
  - id: cfa-quantitative-methods-033
    stem: >-
      To test whether managers' rankings in one year are related to their rankings in the next, use:
    correct: Spearman's rank correlation
    distractors:
      - A pooled t-test of the mean ranks
      - An F-test of variances
      - The coefficient of variation
    explanation: >-
      Ranks are ordinal data suited to a nonparametric measure of association. The mean rank is the same in
      both years and reveals nothing.
    difficulty: 2
  - id: cfa-quantitative-methods-034
    stem: >-
      A table counts funds by style and by size category. Whether style and size are independent is tested
      with a:
    correct: Chi-square test
    distractors:
      - Paired t-test
      - z-test of a single mean
      - Regression slope test
    explanation: >-
      The test compares observed counts with those expected under independence. A t-test needs numerical
      measurements rather than categories.
    difficulty: 2
  - id: cfa-quantitative-methods-035
    stem: >-
      Ordinary least squares fits the line that minimizes the sum of:
    correct: Squared residuals
    distractors:
      - Absolute residuals
      - Squared values of the independent variable
      - Squared fitted values
    explanation: >-
      It minimizes squared vertical distances between observations and the line. Minimizing absolute residuals
      is a different estimator.
    difficulty: 1
  - id: cfa-quantitative-methods-036
    stem: >-
      Regression residuals spread out as the independent variable increases. This violates the assumption of:
    correct: Homoskedasticity
    distractors:
      - Linearity
      - Independence of the errors
      - A zero mean error
    explanation: >-
      The error variance is supposed to be constant. Nonlinearity would appear as a curved pattern rather than
      a widening one.
    difficulty: 2
  - id: cfa-quantitative-methods-037
    stem: >-
      A simple linear regression has an R-squared of 0.64 and a negative slope. The correlation between the
      variables is:
    correct: '-0.80'
    distractors:
      - '0.80'
      - '-0.64'
      - '0.41'
    explanation: >-
      The correlation is the square root of R-squared with the sign of the slope, so it is -0.80. Taking the
      positive root ignores the direction.
    difficulty: 2
  - id: cfa-quantitative-methods-038
    stem: >-
      In a regression of ln(Y) on X, the slope approximates the:
    correct: Relative change in Y for a one-unit change in X
    distractors:
      - Unit change in Y for a relative change in X
      - Relative change in Y for a relative change in X
      - Unit change in Y for a one-unit change in X
    explanation: >-
      A change in a logarithm is a relative change, and only Y is logged. An elasticity would need both
      variables in logarithms.
    difficulty: 3
  - id: cfa-quantitative-methods-039
    stem: >-
      A machine learning model is very accurate on its training data but poor on new data. It is most likely:
    correct: Overfitted
    distractors:
      - Underfitted
      - Unsupervised
      - Well generalized
    explanation: >-
      It has learned noise as if it were signal. An underfitted model performs poorly on the training data
      too.
    difficulty: 1
  - id: cfa-quantitative-methods-040
    stem: >-
      An algorithm groups companies by similarity without being given any labels. This is:
    correct: Unsupervised learning
    distractors:
      - Supervised learning
      - Linear regression
      - Natural language processing
    explanation: >-
      It finds structure without a target to predict. Supervised learning needs examples with known answers.
    difficulty: 2
