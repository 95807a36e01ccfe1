export const reports = {
  period: {
    label: 'Period',
    allTime: 'All time',
    today: 'Today',
    yesterday: 'Yesterday',
    last7Days: '7 days',
    last30Days: '30 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    custom: 'Custom',
    from: 'From',
    to: 'To',
  },
  export: { button: 'Export as a spreadsheet', preparing: 'Preparing the spreadsheet' },
} as const;
