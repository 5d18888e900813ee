export default {
  label: 'Вид сбоку',
  ceiling: 'до %{limit}',
  outcomes: {
    reachable: 'Долёт до цели есть',
    ends: 'Впереди планирование заканчивается',
    continues: 'Впереди свободно',
    unchecked: 'Нет данных о рельефе',
  },
};
