id: english-grammar
name: Grammaire anglaise
order: 8
icon: spellCheck
