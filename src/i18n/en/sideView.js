export default {
  label: 'Side view',
  ceiling: 'up to %{limit}',
  outcomes: {
    reachable: 'The glide reaches the target',
    ends: 'The glide ends ahead',
    continues: 'The glide is clear ahead',
    unchecked: 'Terrain is missing',
  },
};
